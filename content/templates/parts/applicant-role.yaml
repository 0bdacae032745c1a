body: |
  {{#if side=${side}}}{{#if clientRole}}{{else}}/Applicant{{/if}}{{else}}/Respondent{{/if}}
