body: |
  {{#if stance=support}}{{> applicant-role side=${side}}}{{/if}}{{#if stance=opposition}}{{> respondent-role side=${side}}}{{/if}}
