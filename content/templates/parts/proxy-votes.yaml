body: |
  {{#each ${key}}}
  1. {{terms}}
  + For [    ]   Against [    ]   Abstain [    ]
  {{/each}}
