body: |
  {{#if defendingParty}}{{defendingParty}}{{else}}{{> defendants}}{{/if}}
