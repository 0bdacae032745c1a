body: |
  {{#if ${key}}}
  ## Special business
  {{/if}}
  {{#each ${key}}}
  1. To consider and, if thought fit, pass the following as {{kind.words}}: “{{terms}}”
  {{/each}}
