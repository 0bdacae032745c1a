fields:
  serviceAddresses:
    label: Persons to be served
    type: list
    itemLabel: Person to be served
    hint: Give each name and address for service.
    scope: caption
    example:
      - |-
        The Defendants, by their counsel,
        Musa Ibrahim, Esq.,
        4 Sample Close, Garki, Abuja
body: |
  @ Address for service
  ## For service on
  {{#each serviceAddresses}}
  | {{item}}
  {{/each}}
