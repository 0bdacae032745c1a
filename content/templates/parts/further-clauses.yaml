fields:
  furtherClauses:
    label: Further clauses
    type: list
    itemLabel: Further clause
    isRequired: false
body: |
  @ Further clauses
  {{#each furtherClauses}}
  1. {{item}}
  {{/each}}
