fields:
  deponent:
    label: Deponent’s full name
    type: text
    example: Adaeze Okonkwo
  deponentSex:
    label: Sex
    type: choice
    choices:
      - value: female
        label: Female
        terms:
          word: female
      - value: male
        label: Male
        terms:
          word: male
    example: female
  deponentNationality:
    label: Nationality
    type: text
    defaultValue: Nigerian
  deponentOccupation:
    label: Trade or profession
    type: text
    example: trader
  deponentAddress:
    label: Residence
    type: text
    example: 7 Model Street, Gwarinpa, Abuja
  isAffirmed:
    label: The deponent affirms instead of swearing
    type: toggle
    isRequired: false
body: |
  @ Deponent
  I, **{{deponent}}**, {{deponentSex.word}}, adult, {{deponentNationality}} citizen, {{deponentOccupation}}, residing at {{deponentAddress}}, {{#if isAffirmed}}solemnly, sincerely and truthfully affirm{{else}}make oath{{/if}} and state as follows:
