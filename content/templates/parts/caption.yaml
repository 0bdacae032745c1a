fields:
  claimants:
    label: Claimants
    type: list
    itemLabel: Claimant
    itemType: text
    scope: caption
    example:
      - Adaeze Okonkwo
  defendants:
    label: Defendants
    type: list
    itemLabel: Defendant
    itemType: text
    scope: caption
    example:
      - Harbour Foods Limited
      - Tunde Bello
body: |
  {{> court-heading}}
  ## Between
  {{#each claimants}}
  = {{item}} :: {{@rank}}{{> claimant}}{{> ${roles}-role side=first}}
  {{/each}}
  ## And
  {{#each defendants}}
  = {{item}} :: {{@rank}}Defendant{{> ${roles}-role side=second}}
  {{/each}}
