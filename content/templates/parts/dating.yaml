fields:
  date:
    label: Date of the document
    type: date
    isRequired: false
    hint: Leave empty to write it in by hand.
    example: 2027-03-05
body: |
  @ Dating clause
  Dated this {{date|long}}.
