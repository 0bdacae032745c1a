fields:
  criminalCourt:
    label: Court
    type: text
    scope: caption
    example: High Court of the Federal Capital Territory
  criminalDivision:
    label: Judicial division or magisterial district
    type: text
    scope: caption
    example: Abuja Judicial Division
  criminalPlace:
    label: Place of sitting
    type: text
    scope: caption
    example: Maitama, Abuja
  chargeNumber:
    label: Charge number
    type: text
    isRequired: false
    scope: caption
    example: FCT/HC/CR/88/2027
  complainant:
    label: Complainant
    type: text
    scope: caption
    example: Commissioner of Police
  criminalDefendants:
    label: Defendants
    type: list
    itemLabel: Defendant
    itemType: text
    scope: caption
    example:
      - Emeka Obi
body: |
  @ Caption
  ^^ In the {{criminalCourt}}
  + In the {{criminalDivision}}
  + Holden at {{criminalPlace}}
  > **CHARGE NO: {{chargeNumber}}**
  ## Between
  = {{complainant}} :: Complainant${complainantRole}
  ## And
  {{#each criminalDefendants}}
  = {{item}} :: {{@rank}}Defendant${defendantRole}
  {{/each}}
