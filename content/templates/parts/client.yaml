fields:
  side:
    label: You act for
    type: choice
    choices:
      - value: first
        label: The claimant or plaintiff
      - value: second
        label: The defendant
    scope: caption
    group: Caption
    example: first
  clientRole:
    label: If for only some of them, which
    type: text
    isRequired: false
    hint: For example, 2nd Defendant.
    scope: caption
    group: Caption
body: |
  {{#if side=second}}{{#if clientRole}}{{clientRole}}{{else}}{{> defendants}}{{/if}}{{else}}{{#if clientRole}}{{clientRole}}{{else}}{{> claimants}}{{/if}}{{/if}}
