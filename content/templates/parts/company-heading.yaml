fields:
  company:
    label: Company
    type: text
    example: Harbour Foods Limited
  companyNumber:
    label: Registration number
    type: text
    example: RC 0000000
  registeredOffice:
    label: Registered office
    type: text
    example: 3 Depot Road, Idu, Abuja
body: |
  @ Company
  ^^ {{company}}
  ^ {{companyNumber}}
  + Registered office: {{registeredOffice}}
