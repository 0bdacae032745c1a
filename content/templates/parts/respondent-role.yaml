body: |
  {{#if side=${side}}}/Respondent{{/if}}
