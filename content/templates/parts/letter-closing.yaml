fields:
  enclosures:
    label: Enclosures
    type: list
    itemLabel: Enclosure
    itemType: text
    isRequired: false
  copies:
    label: Copies
    type: list
    itemLabel: Person copied
    itemType: text
    isRequired: false
body: |
  @ Signature and enclosures
  | Yours faithfully,
  || ______________________________
  {{> counsel-name}}
  {{#if counselFirm}}
  + For: {{counselFirm}}
  {{/if}}
  + (NBA seal)
  {{#if enclosures}}
  | **Enclosed:**
  {{#each enclosures}}
  + {{item}}
  {{/each}}
  {{/if}}
  {{#if copies}}
  | **Copy to:**
  {{#each copies}}
  + {{item}}
  {{/each}}
  {{/if}}
