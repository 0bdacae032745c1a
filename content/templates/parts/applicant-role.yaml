body: |
  {{#if side=${side}}}{{#if clientRole}}{{else}}/Applicant{{/if}}{{else}}{{#if side}}/Respondent{{/if}}{{/if}}
