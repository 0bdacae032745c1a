body: |
  {{#if supportedProcess=summons}}{{else}}{{> applicant-role side=${side}}}{{/if}}
