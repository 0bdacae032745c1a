title: Petition for Dissolution of Marriage
category: Family and succession
summary: For a divorce, with the verifying affidavit and the reconciliation certificate.
sources:
  - matrimonial-causes-act-1970/s-15
  - matrimonial-causes-act-1970/s-30
  - matrimonial-causes-act-1970/s-2
  - matrimonial-causes-rules-1983/o-5-r-1
  - matrimonial-causes-rules-1983/o-5-r-7
  - matrimonial-causes-rules-1983/o-5-r-10
  - matrimonial-causes-rules-1983/o-5-r-11
  - matrimonial-causes-rules-1983/o-5-r-13
  - matrimonial-causes-rules-1983/o-5-r-14
  - matrimonial-causes-rules-1983/o-5-r-27
  - matrimonial-causes-rules-1983/o-2-r-2
  - matrimonial-causes-rules-1983/o-14-r-4
  - matrimonial-causes-act-1970/s-32
  - matrimonial-causes-rules-1983/o-5-r-28
guidance:
  - It is for a statutory marriage. Within two years of the marriage, a petition generally needs leave.
  - The library does not hold the forms. Compare this with Form 6 and Form 3, and file it with the marriage certificate and the notice of petition.
  - The petition bears the date of filing and is signed by counsel personally. A petitioner who has committed adultery also needs a discretion statement.
  - Where adultery is alleged, a person named in the allegation must be made a party, unless the Rules provide otherwise.
fields:
  petitioner:
    label: Petitioner
    type: text
    example: Amaka Sample
  respondent:
    label: Respondent
    type: text
    example: Obinna Sample
  coRespondent:
    label: Co-respondent
    type: text
    isRequired: false
    hint: The person with whom adultery is alleged, if known.
  coRespondentAddress:
    label: Co-respondent’s address
    type: text
    hint: If it is unknown, say so and give the last known one.
  coRespondentOccupation:
    label: Co-respondent’s occupation
    type: text
  petitionerAddress:
    label: Petitioner’s address
    type: text
    example: 6 Pattern Lane, Kubwa, Abuja
  petitionerOccupation:
    label: Petitioner’s occupation
    type: text
    example: pharmacist
  respondentAddress:
    label: Respondent’s address
    type: text
    hint: If it is unknown, say so and give the last known one.
    example: 11 Instance Road, Lugbe, Abuja
  respondentOccupation:
    label: Respondent’s occupation
    type: text
    example: engineer
  marriagePlace:
    label: Place of the marriage
    type: text
    example: the Federal Marriage Registry, Abuja
  marriageDate:
    label: Date of the marriage
    type: date
    example: 2014-12-13
  ceremony:
    label: Nature of the ceremony
    type: text
    hint: If religious, name the denomination.
    example: a civil ceremony under the Marriage Act
  petitionerStatus:
    label: Petitioner’s status before it
    type: text
    example: spinster
  respondentStatus:
    label: Respondent’s status before it
    type: text
    example: bachelor
  wifeName:
    label: Wife’s name before the marriage
    type: text
    example: Amaka Okoro
  earlierMarriages:
    label: Particulars of any earlier marriage
    type: multiline
    isRequired: false
  petitionerBirthDate:
    label: Petitioner’s date of birth
    type: date
    example: 1987-05-02
  petitionerBirthPlace:
    label: Petitioner’s place of birth
    type: text
    example: Enugu, Nigeria
  respondentBirthDate:
    label: Respondent’s date of birth
    type: date
    example: 1984-08-21
  respondentBirthPlace:
    label: Respondent’s place of birth
    type: text
    example: Owerri, Nigeria
  entryParticulars:
    label: If either was born abroad, when that party entered Nigeria
    type: multiline
    isRequired: false
  domicileFacts:
    label: Facts that show domicile
    type: multiline
    example: The parties were born in Nigeria, have always lived here and intend to remain.
  cohabitation:
    label: Where and when the parties cohabited
    type: multiline
    example: The parties cohabited at 11 Instance Road, Lugbe, Abuja from 13/12/2014 to 30/06/2022.
  separation:
    label: When and how cohabitation ceased
    type: multiline
    example: Cohabitation ceased on 30/06/2022, when the Petitioner left the matrimonial home after repeated disagreements.
  children:
    label: Children
    type: list
    itemLabel: Child
    itemFields:
      - key: name
        label: Full name
        type: text
      - key: birthDate
        label: Date of birth
        type: date
      - key: residesWith
        label: Lives with
        type: text
    isRequired: false
    example:
      - name: Ada Sample
        birthDate: 2017-03-09
        residesWith: the Petitioner
  previousProceedings:
    label: Previous proceedings
    type: multiline
    isRequired: false
    hint: Leave empty if there have been none.
  fact:
    label: Fact relied on
    type: choice
    choices:
      - value: a
        label: Refusal to consummate
        terms:
          words: the Respondent has wilfully and persistently refused to consummate the marriage
          paragraph: a
      - value: b
        label: Adultery and intolerability
        terms:
          words: since the marriage the Respondent has committed adultery and the Petitioner finds it intolerable to live with the Respondent
          paragraph: b
      - value: c
        label: Behaviour
        terms:
          words: since the marriage the Respondent has behaved in such a way that the Petitioner cannot reasonably be expected to live with the Respondent
          paragraph: c
      - value: d
        label: Desertion for one year
        terms:
          words: the Respondent has deserted the Petitioner for a continuous period of at least one year immediately preceding the presentation of this petition
          paragraph: d
      - value: e
        label: Two years apart, with no objection
        terms:
          words: the parties have lived apart for a continuous period of at least two years immediately preceding the presentation of this petition and the Respondent does not object to a decree being granted
          paragraph: e
      - value: f
        label: Three years apart
        terms:
          words: the parties have lived apart for a continuous period of at least three years immediately preceding the presentation of this petition
          paragraph: f
      - value: g
        label: Failure to obey a restitution decree
        terms:
          words: the Respondent has, for a period of not less than one year, failed to comply with a decree of restitution of conjugal rights
          paragraph: g
      - value: h
        label: Presumption of death
        terms:
          words: the Respondent has been absent from the Petitioner for such time and in such circumstances as to provide reasonable grounds for presuming that the Respondent is dead
          paragraph: h
    example: f
  particulars:
    label: Particulars
    type: list
    itemLabel: Particular
    example:
      - The parties have kept separate households since 30/06/2022.
  condonationFacts:
    label: Any facts that bear on condonation
    type: multiline
    isRequired: false
    hint: Leave empty to deny condonation.
  hasDiscretionStatement:
    label: A discretion statement is filed
    type: toggle
    isRequired: false
  arrangements:
    label: Arrangements for the children
    type: multiline
    example: The child will live with the Petitioner, remain at her present school and spend half of each holiday with the Respondent.
  ancillaryFacts:
    label: Facts behind any claim for maintenance or property
    type: multiline
    isRequired: false
    hint: For maintenance, state each party’s property, income, commitments and ability to earn.
  orders:
    label: Further orders
    type: list
    itemLabel: Further order
    isRequired: false
    example:
      - An order granting the Petitioner custody of the child of the marriage.
  isAffirmed:
    label: The petitioner affirms instead of swearing
    type: toggle
    isRequired: false
  serviceAddresses:
    example:
      - |-
        The Respondent,
        11 Instance Road, Lugbe, Abuja
  court:
    label: Court
    type: choice
    choices:
      - value: fct
        label: High Court of the FCT, Abuja
        terms:
          name: High Court of the Federal Capital Territory
      - value: lagos
        label: High Court of Lagos State
        terms:
          name: High Court of Lagos State
      - value: other
        label: Another State’s High Court
    example: fct
  petitionerNationality:
    label: Petitioner’s nationality
    type: text
    defaultValue: Nigerian
body: |
  {{> court-heading}}
  ## Between
  = {{petitioner}} :: Petitioner
  ## And
  = {{respondent}} :: Respondent
  {{#if coRespondent}}
  = {{coRespondent}} :: Co-Respondent
  {{/if}}
  # Petition for Decree of Dissolution of Marriage

  @ Parties
  | To: The above-named High Court
  1. The Petitioner, whose address is {{petitionerAddress}} and whose occupation is {{petitionerOccupation}}, petitions the Court for a decree of dissolution of marriage against the Respondent, whose address is {{respondentAddress}} and whose occupation is {{respondentOccupation}}.
  {{#if coRespondent}}
  1. The address of the Co-Respondent is {{coRespondentAddress}}, and the Co-Respondent’s occupation is {{coRespondentOccupation}}.
  {{/if}}

  @ Marriage
  ## Marriage
  1. The Petitioner, then a {{petitionerStatus}}, was lawfully married to the Respondent, then a {{respondentStatus}}, at {{marriagePlace}} on {{marriageDate}}, by {{ceremony}}.
  1. The name of the wife immediately before the marriage was {{wifeName}}.
  {{#if earlierMarriages}}
  1. {{earlierMarriages}}
  {{/if}}

  @ Birth and domicile
  ## Birth of the parties
  1. The Petitioner was born at {{petitionerBirthPlace}} on {{petitionerBirthDate}}. The Respondent was born at {{respondentBirthPlace}} on {{respondentBirthDate}}.{{#if entryParticulars}} {{entryParticulars}}{{/if}}
  ## Domicile
  1. The Petitioner is, within the meaning of the Matrimonial Causes Act, domiciled in Nigeria. The Court will be asked so to find on these facts. {{domicileFacts}}

  @ Cohabitation
  ## Cohabitation
  1. {{cohabitation}}
  1. {{separation}}

  @ Children
  ## Children
  {{#if children}}
  1. Particulars of the {{children|count:child/children}} to whom Order V Rule 5 of the Matrimonial Causes Rules applies are:
  {{#each children}}
  a. {{name}}, born on {{birthDate}}, who lives with {{residesWith}}.
  {{/each}}
  1. The Petitioner proposes these arrangements for their welfare, advancement and education. {{arrangements}}
  {{else}}
  1. There are no children to whom Order V Rule 5 of the Matrimonial Causes Rules applies.
  {{/if}}

  @ Previous proceedings
  ## Previous proceedings
  1. {{#if previousProceedings}}{{previousProceedings}}{{else}}Since the marriage there have been no proceedings in any court between the parties, or concerning any child of the marriage.{{/if}}

  @ Ground and facts
  ## Ground and facts
  1. The marriage has broken down irretrievably, in that {{fact.words}}, within section 15(2)({{fact.paragraph}}) of the Matrimonial Causes Act. The facts relied on are:
  {{#each particulars}}
  a. {{item}}
  {{/each}}

  @ Condonation, connivance and collusion
  ## Condonation, connivance and collusion
  1. The Petitioner has not connived at the ground stated above{{#if condonationFacts}}. As to condonation: {{condonationFacts}}{{else}}, and has not condoned it{{/if}}.
  1. In bringing these proceedings the Petitioner has not been guilty of collusion with intent to cause a perversion of justice.
  {{#if hasDiscretionStatement}}
  1. The Court will be asked to make the decree notwithstanding the facts and circumstances set out in the Petitioner’s discretion statement.
  {{/if}}

  @ Orders sought
  {{#if ancillaryFacts}}
  ## Maintenance and settlement of property
  1. {{ancillaryFacts}}
  {{/if}}
  ## Orders sought
  1. The Petitioner seeks:
  a. A decree of dissolution of the marriage, on the ground that it has broken down irretrievably.
  {{#each orders}}
  a. {{item}}
  {{/each}}
  This petition was settled by {{counselName}}, and is filed on behalf of the Petitioner, whose address for service is {{counselAddress}}.
  {{> closing party=Petitioner}}

  @ Verifying affidavit
  # Affidavit Verifying the Petition
  I, **{{petitioner}}**, {{petitionerOccupation}}, {{petitionerNationality}} citizen, residing at {{petitionerAddress}}, {{#if isAffirmed}}solemnly, sincerely and truthfully affirm{{else}}make oath{{/if}} and state as follows:
  1. I am the Petitioner. I verify the facts stated in this petition of which I have personal knowledge, and I believe every other fact stated in it to be true.
  {{> court-jurat}}
  {{#if fact=h}}
  {{else}}

  @ Reconciliation certificate
  # Certificate Relating to Reconciliation
  I, **{{counselName}}**, certify that I am the solicitor representing the Petitioner, that I have brought to the Petitioner’s notice the provisions of the Matrimonial Causes Act on reconciliation and the facilities reasonably available to assist it, and that I have discussed with the Petitioner the possibility of a reconciliation, with or without such assistance.
  {{> dating}}
  {{> signature capacity="Solicitor to the Petitioner"}}
  {{/if}}
