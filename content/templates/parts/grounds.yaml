fields:
  grounds:
    label: Grounds
    type: list
    itemLabel: Ground
body: |
  @ Grounds
  ## Grounds of the ${subject}
  %
  {{#each grounds}}
  1. {{item}}
  {{/each}}
