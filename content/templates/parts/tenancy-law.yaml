fields:
  state:
    label: State where the premises are
    type: text
    example: Lagos State
  tenancyLaw:
    label: Law the notice is given under
    type: text
    isRequired: false
    hint: The Lagos State Tenancy Law 2011 does not apply in Apapa, Ikeja GRA, Ikoyi or Victoria Island.
    example: Lagos State Tenancy Law 2011
body: |
  @ Governing law
  The premises are in {{state}}, and this notice is given under the {{#if tenancyLaw}}{{tenancyLaw}}{{else}}law that governs the recovery of premises there{{/if}}.
