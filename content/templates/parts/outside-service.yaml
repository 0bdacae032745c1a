fields:
  isServedOutside:
    label: To be served in another State
    type: toggle
    isRequired: false
    hint: Allow at least 30 days to appear.
  issuingState:
    label: Issued in
    type: text
    example: the Federal Capital Territory
  servingState:
    label: To be served in
    type: text
    example: Kaduna State
body: |
  @ Service outside the State
  {{#if isServedOutside}}
  **This ${process} is to be served out of {{issuingState}} and in {{servingState}}.**
  {{/if}}
