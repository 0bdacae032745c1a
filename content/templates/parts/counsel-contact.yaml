body: |
  {{#if counselFirm}}
  + {{counselFirm}}
  {{/if}}
  + {{counselAddress}}
  {{#if counselPhone}}
  + {{counselPhone}}
  {{/if}}
  {{#if counselEmail}}
  + {{counselEmail}}
  {{/if}}
