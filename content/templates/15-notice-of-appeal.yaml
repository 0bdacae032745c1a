title: Notice of Appeal
category: Appeals and enforcement
summary: Starts a civil or criminal appeal to the Court of Appeal.
sources:
  - court-of-appeal-2021/o-7-r-2
  - court-of-appeal-2021/o-7-r-3
  - court-of-appeal-2021/o-17-r-3
  - court-of-appeal-2021/o-17-r-4
  - court-of-appeal-2021/o-17-r-5
  - court-of-appeal-act-1976/s-24
  - constitution-1999/s-241
  - constitution-1999/s-242
  - constitution-1999/s-285
guidance:
  - File it in the registry of the lower court. In a civil matter the time is 14 days for an interlocutory decision and three months for a final one. In a criminal matter it is 90 days.
  - Check whether you need leave. State each ground without argument, and give particulars of any error in law or misdirection.
  - The library does not hold the Court of Appeal’s forms. Compare this with Form 5, or with the criminal form in the Second Schedule that fits your appeal.
  - Election and pre-election appeals have their own time limits. For a pre-election decision it is 14 days.
  - In a criminal appeal, the notice is signed by the appellant or a legal representative. It is safer to file a separate one for each appellant.
fields:
  kind:
    label: Kind of appeal
    type: choice
    choices:
      - value: civil
        label: Civil
        terms:
          number: SUIT
      - value: criminal
        label: Criminal
        terms:
          number: CHARGE
    terms:
      number: SUIT
    example: civil
  appealDivision:
    label: Division of the Court of Appeal
    type: text
    hint: The name only.
    example: Abuja
  appealPlace:
    label: Place of sitting
    type: text
    example: Abuja
  lowerNumber:
    label: Number in the lower court
    type: text
    example: FCT/HC/CV/1204/2027
  appealNumber:
    label: Appeal number
    type: text
    isRequired: false
  appellants:
    label: Appellants
    type: list
    itemLabel: Appellant
    itemType: text
    example:
      - Harbour Foods Limited
  respondents:
    label: Respondents
    type: list
    itemLabel: Respondent
    itemType: text
    example:
      - Adaeze Okonkwo
  lowerCourt:
    label: Lower court
    type: text
    example: High Court of the Federal Capital Territory, Abuja
  judge:
    label: Judge
    type: text
    example: Hon. Justice A. B. Sample
  decisionKind:
    label: Decision
    type: choice
    choices:
      - value: judgment
        label: Judgment
        terms:
          word: judgment
      - value: ruling
        label: Ruling
        terms:
          word: ruling
    example: judgment
  decisionDate:
    label: Date of the decision
    type: date
    example: 2027-02-19
  offence:
    label: Offence
    type: text
  sentence:
    label: Sentence
    type: text
  whereabouts:
    label: Appellant’s custodial centre or address
    type: text
  wishesToAttend:
    label: The appellant wishes to be present at the hearing
    type: toggle
    isRequired: false
  partComplainedOf:
    label: Part of the decision complained of
    type: multiline
    defaultValue: The whole decision.
  appealGrounds:
    label: Grounds of appeal
    type: list
    itemLabel: Ground
    itemFields:
      - key: ground
        label: The ground
        type: multiline
      - key: particulars
        label: Particulars
        type: multiline
        isRequired: false
        hint: One on each line.
    example:
      - ground: The learned trial Judge erred in law in holding the Appellant liable for 100 bags of rice on a waybill that was never admitted in evidence.
        particulars: |-
          The waybill was tendered and marked rejected.
          There was no other evidence of the quantity delivered.
  hasGeneralGround:
    label: Add the general ground on the evidence
    type: toggle
    isRequired: false
    example: yes
  reservesGrounds:
    label: Say that further grounds may follow
    type: toggle
    isRequired: false
    example: yes
  reliefs:
    label: Reliefs
    type: list
    itemLabel: Relief
    example:
      - AN ORDER allowing the appeal and setting aside the judgment.
      - AN ORDER dismissing the Respondent’s claim.
  affectedPersons:
    label: Persons directly affected
    type: list
    itemLabel: Person affected
    itemFields:
      - key: name
        label: Name
        type: text
      - key: address
        label: Address
        type: text
    example:
      - name: Harbour Foods Limited
        address: 3 Depot Road, Idu, Abuja
      - name: Adaeze Okonkwo
        address: 7 Model Street, Gwarinpa, Abuja
  serviceAddresses:
    example:
      - |-
        The Respondent,
        7 Model Street, Gwarinpa, Abuja
body: |
  @ Caption
  ^^ In the Court of Appeal of Nigeria
  + In the {{appealDivision}} Judicial Division
  + Holden at {{appealPlace}}
  > **APPEAL NO: {{appealNumber}}**
  + **{{kind.number}} NO: {{lowerNumber}}**
  ## Between
  {{#each appellants}}
  = {{item}} :: {{@rank}}Appellant
  {{/each}}
  ## And
  {{#each respondents}}
  = {{item}} :: {{@rank}}Respondent
  {{/each}}
  # Notice of Appeal

  @ Decision appealed against
  {{#if kind=criminal}}
  | To: The Registrar, {{lowerCourt}}
  {{/if}}
  **TAKE NOTICE** that the Appellant{{appellants|count:/s}}, being dissatisfied with the {{decisionKind.word}} of the {{lowerCourt}}, delivered by {{judge}} on {{decisionDate}}, {{appellants|count:appeals/appeal}} to the Court of Appeal on the grounds set out below, and will at the hearing of the appeal seek the relief stated below.
  {{#if kind=criminal}}
  | **Offence:** {{offence}}
  + **Sentence:** {{sentence}}
  + **Place of custody or address:** {{whereabouts}}
  + **Wishes to be present at the hearing:** {{#if wishesToAttend}}Yes{{else}}No{{/if}}
  {{/if}}

  @ Part complained of
  ## Part of the decision complained of
  {{partComplainedOf}}

  @ Grounds of appeal
  ## Grounds of appeal
  {{#each appealGrounds}}
  1. {{ground}}{{#if particulars}} **Particulars:**{{/if}}
  {{#each particulars}}
  a. {{item}}
  {{/each}}
  {{/each}}
  {{#if hasGeneralGround}}
  1. {{#if kind=criminal}}The judgment is unreasonable, unwarranted and cannot be supported having regard to the evidence.{{else}}The judgment is against the weight of the evidence.{{/if}}
  {{/if}}
  {{#if reservesGrounds}}
  Leave may be sought to file further grounds of appeal on receipt of the record of appeal.
  {{/if}}

  @ Relief sought
  ## Relief sought from the Court of Appeal
  %
  {{#each reliefs}}
  1. {{item}}
  {{/each}}

  @ Persons affected
  ## Persons directly affected by the appeal
  %
  {{#each affectedPersons}}
  1. **{{name}}**, of {{address}}.
  {{/each}}
  {{> closing party="Appellant{{appellants|count:/s}}"}}
