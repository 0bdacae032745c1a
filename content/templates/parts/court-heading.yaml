fields:
  division:
    label: Judicial division
    type: text
    hint: The name only, without the words “Judicial Division”.
    scope: caption
    example: Abuja
  place:
    label: Place of sitting
    type: text
    scope: caption
    example: Maitama, Abuja
  suitNumber:
    label: Suit number
    type: text
    isRequired: false
    hint: Leave empty if the registry has not given one.
    scope: caption
    example: FCT/HC/CV/1204/2027
body: |
  @ Caption
  ^^ In the {{> court-name}}
  + In the {{division}} Judicial Division
  + Holden at {{place}}
  > **SUIT NO: {{suitNumber}}**
