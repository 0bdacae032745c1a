fields:
  enablingRule:
    label: Rule the application is brought under
    type: text
    hint: Give the order, the rule and the name of that court’s rules.
  furtherProvisions:
    label: Any further enabling provision
    type: text
    isRequired: false
body: |
  @ Enabling provisions
  ^ Brought pursuant to {{#if court=fct,lagos,federal}}${rule} of the {{court.rules}}{{else}}{{enablingRule}}{{/if}}{{#if furtherProvisions}}, {{furtherProvisions}}{{/if}} and the inherent jurisdiction of this Honourable Court
