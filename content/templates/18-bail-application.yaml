title: Bail Application
category: Criminal and fundamental rights
summary: The motion, affidavit and written address for bail pending trial.
sources:
  - acja-2015/s-2
  - acja-2015/s-158
  - acja-2015/s-161
  - acja-2015/s-162
  - acja-2015/s-163
  - acja-2015/s-165
  - constitution-1999/s-35
  - constitution-1999/s-36(5)
  - evidence-act-2011/s-115
guidance:
  - The Administration of Criminal Justice Act applies to trials for offences created by an Act of the National Assembly, and for other offences punishable in the FCT. For an offence under a State’s law, cite that State’s own procedure law, which the library does not hold.
  - Under the Act, for a capital offence only a High Court Judge may grant bail, and only in exceptional circumstances.
  - The affidavit is worded for someone other than the defendant, and contains the usual undertakings. Confirm each one with the defendant before it is sworn.
fields:
  procedureLaw:
    label: Governing law
    type: choice
    choices:
      - value: acja
        label: Administration of Criminal Justice Act 2015
      - value: state
        label: A State’s law
    example: acja
  gravity:
    label: The offence is punishable with
    type: choice
    choices:
      - value: minor
        label: Up to three years’ imprisonment
        terms:
          section: "163"
      - value: serious
        label: More than three years’ imprisonment
        terms:
          section: "162"
      - value: capital
        label: Death
        terms:
          section: "161"
    example: serious
  stateProvision:
    label: Sections and name of the State’s law
    type: text
    hint: Name the State, and take the section numbers from its own law, not from the federal Act.
  applicant:
    label: Defendant who applies
    type: text
    example: Emeka Obi
  offence:
    label: Offence charged
    type: text
    example: criminal breach of trust
  custodyDate:
    label: In custody since
    type: date
    example: 2027-02-08
  custodyPlace:
    label: Place of custody
    type: text
    example: Kuje Custodial Centre, Abuja
  deponent:
    example: Ifeoma Obi
  deponentOccupation:
    example: teacher
  deponentAddress:
    example: 21 Pattern Lane, Kubwa, Abuja
  deponentCapacity:
    example: the Applicant’s wife
  facts:
    example:
      - The Applicant has lived at 21 Pattern Lane, Kubwa, Abuja for nine years, and supports our three children.
      - He has never been convicted of an offence.
  instructionDate:
    label: Date the defendant gave the undertakings
    type: date
    example: 2027-03-03
  instructionCircumstances:
    label: Time and place
    type: text
    example: at about noon, during my visit to the custodial centre
  exceptionalCircumstances:
    label: Exceptional circumstances
    type: list
    itemLabel: Exceptional circumstance
  addressFacts:
    example:
      - The Applicant has been in custody since 08/02/2027. He has a fixed address, no criminal record and willing sureties.
  issues:
    example:
      - issue: Whether the Applicant should be admitted to bail pending trial.
        argument: |-
          The Applicant is presumed innocent under section 36(5) of the Constitution.
          Under section 162 of the Act he is to be released on bail unless one of the circumstances listed there exists. The affidavit shows that none does.
  summaryPoints:
    example:
      - None of the exceptions in section 162 applies.
  authorities:
    example:
      - Constitution of the Federal Republic of Nigeria 1999, section 36(5)
      - Administration of Criminal Justice Act 2015, section 162
  serviceAddresses:
    example:
      - |-
        The Complainant,
        Legal Section, FCT Police Command, Abuja
body: |
  {{> bail-caption}}
  # Motion on Notice for Bail

  @ Enabling provisions
  ^ Brought pursuant to sections 35 and 36(5) of the Constitution of the Federal Republic of Nigeria 1999 (as altered), {{#if procedureLaw=state}}{{stateProvision}}{{else}}sections 158, {{gravity.section}} and 165 of the Administration of Criminal Justice Act 2015{{/if}} and the inherent jurisdiction of this Honourable Court
  {{> hearing-notice applicant="Defendant, **{{applicant}}** (the “Applicant”)"}}

  @ Prayers
  1. **AN ORDER** admitting the Applicant to bail, on liberal terms, pending the hearing and determination of this charge.
  {{> omnibus-prayer}}
  {{> closing party=Applicant}}
  ---
  {{> bail-caption}}
  # Affidavit in Support of Motion for Bail
  {{> deponent}}
  {{> source-of-knowledge}}

  @ Custody
  1. The Applicant is charged with {{offence}}, has been in custody since {{custodyDate}}, and is now held at {{custodyPlace}}.
  {{> facts}}
  {{#if gravity=capital}}
  {{#each exceptionalCircumstances}}
  1. {{item}}
  {{/each}}
  {{/if}}

  @ Undertakings
  1. On {{instructionDate}}, {{instructionCircumstances}}, the Applicant told me, and I believe, that if admitted to bail the Applicant:
  a. will attend court whenever required and will not evade trial;
  a. will not commit any offence;
  a. will not influence or intimidate any witness, interfere with the investigation, or conceal or destroy evidence; and
  a. will produce reliable sureties and keep every condition of bail.
  {{> exhibits}}
  {{> jurat registry="the Registry of the {{criminalCourt}}, {{criminalPlace}}"}}
  ---
  {{> bail-caption}}

  @ Written address
  # Written Address in Support of Motion for Bail
  ## Introduction
  1. The Applicant, who is charged with {{offence}}, applies for bail pending trial and relies on the supporting affidavit of {{deponent}}.
  {{> address-body prayer="admit the Applicant to bail on liberal terms"}}
  {{> closing party=Applicant}}
