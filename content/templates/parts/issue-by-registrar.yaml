body: |
  {{#if court=fct}}
  **TAKE NOTICE** that the parties shall maintain the status quo.
  {{/if}}

  @ Issue by the Registrar
  Dated this ______ day of ______________, 20____.
  >> ______________________________
  + **REGISTRAR**
