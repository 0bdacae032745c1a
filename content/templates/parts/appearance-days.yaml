fields:
  appearanceDays:
    label: Days to enter appearance
    type: number
    hint: The forms give 21 in the FCT and 30 in the Federal High Court. Elsewhere, follow that court’s form. Service in another State needs at least 30.
    example: "21"
body: |
  {{appearanceDays}} days
