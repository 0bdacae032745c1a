fields:
  date:
    label: Date
    type: date
    example: 2027-03-05
  reference:
    label: Our reference
    type: text
    isRequired: false
    example: ED/2027/031
  recipient:
    label: Recipient’s name and address
    type: multiline
body: |
  @ Letterhead
  ^ **{{#if counselFirm}}{{counselFirm}}{{else}}{{counselName}}{{/if}}**
  + {{counselAddress}}
  {{#if counselPhone}}
  + {{counselPhone}}
  {{/if}}
  {{#if counselEmail}}
  + {{counselEmail}}
  {{/if}}

  @ Date and recipient
  > {{date}}
  {{#if reference}}
  + Our ref: {{reference}}
  {{/if}}
  | {{recipient}}
  | Dear Sir or Madam,
