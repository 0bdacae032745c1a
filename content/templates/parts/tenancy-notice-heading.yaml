fields:
  tenant:
    label: Tenant
    type: text
    example: Chidi Nwosu
  premises:
    label: Premises
    type: text
    hint: Describe them exactly, with the full address.
    example: Flat 3, 18 Sample Road, Yaba, Lagos
body: |
  @ Parties and premises
  | To: **{{tenant}}**
  + {{premises}}
