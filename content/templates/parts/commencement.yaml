fields:
  date:
    label: Date of the document
    type: date
    isRequired: false
    hint: Often left empty until completion or stamping.
    example: 2027-03-05
body: |
  # ${title}

  @ Commencement and date
  **THIS ${name}** is made this {{date|long}}

  @ Parties
  ## Between
