title: Fundamental Rights Application
category: Criminal and fundamental rights
summary: The notice, statement, affidavit and written address, under the FREP Rules.
sources:
  - frep-2009/o-2-r-1
  - frep-2009/o-2-r-2
  - frep-2009/o-2-r-3
  - frep-2009/o-2-r-4
  - frep-2009/o-2-r-5
  - constitution-1999/s-46
  - constitution-1999/s-35
  - african-charter-act-1983
guidance:
  - Apply in the State where the infringement occurs or is likely to occur. No leave is needed. The notice follows Form 1.
  - The applicant swears the affidavit. Someone else may do so only if the applicant is in custody or otherwise unable, and must say so.
fields:
  applicant:
    label: Applicant
    type: text
    example: Sani Garba
  respondents:
    label: Respondents
    type: list
    itemLabel: Respondent
    itemType: text
    example:
      - Commissioner of Police, FCT
  provisions:
    label: Rights relied on
    type: text
    hint: Name the sections, and any articles of the African Charter.
    example: section 35 of the Constitution
  reliefs:
    label: Reliefs
    type: list
    itemLabel: Relief
    example:
      - A DECLARATION that the Applicant’s detention from 01/02/2027 to 12/02/2027 without charge violated his right to personal liberty.
      - AN ORDER that the Respondent pay the Applicant ₦5,000,000.00 as compensation and apologise to him publicly.
  applicantDescription:
    label: Description of the applicant
    type: multiline
    hint: Completes “The Applicant is …”.
    example: a Nigerian citizen and a driver, who lives at 5 Trial Street, Nyanya, Abuja
  grounds:
    example:
      - The Applicant was detained for 11 days and was never brought before a court.
      - A court of competent jurisdiction sits within 40 kilometres of the place of detention.
  deponent:
    label: Deponent’s full name
    type: text
    group: Deponent
    example: Sani Garba
  deponentSex:
    example: male
  deponentOccupation:
    example: driver
  deponentAddress:
    example: 5 Trial Street, Nyanya, Abuja
  deponentCapacity:
    example: the Applicant
  inabilityReason:
    label: If the applicant cannot swear it, why
    type: multiline
    isRequired: false
    hint: Completes “because …”.
  facts:
    example:
      - Officers of the Respondent arrested me at my home on 01/02/2027.
      - I was kept in a cell in Garki until 12/02/2027, and was never taken before a court.
  addressFacts:
    example:
      - The Applicant was held from 01/02/2027 to 12/02/2027 without being charged.
  issues:
    example:
      - issue: Whether the detention violated section 35 of the Constitution.
        argument: |-
          Where a competent court is within 40 kilometres, section 35(5) makes one day the reasonable time for bringing a detained person before it.
          The Applicant was held for 11 days. Section 35(6) entitles him to compensation and a public apology.
  summaryPoints:
    example:
      - The detention exceeded the time that the Constitution allows.
  authorities:
    example:
      - Constitution of the Federal Republic of Nigeria 1999, section 35
  serviceAddresses:
    example:
      - |-
        The Respondent,
        FCT Police Command, Abuja
body: |
  {{> rights-caption}}
  # Notice of Application for an Order Enforcing a Fundamental Right

  @ Enabling provisions
  ^ Brought pursuant to section 46 of the Constitution of the Federal Republic of Nigeria 1999 (as altered) and Order II Rule 1 of the Fundamental Rights (Enforcement Procedure) Rules 2009, to enforce {{provisions}}
  {{> hearing-notice applicant=Applicant}}

  @ Reliefs
  {{#each reliefs}}
  1. {{item}}
  {{/each}}
  {{> omnibus-prayer}}
  **AND TAKE NOTICE** that at the hearing the Applicant will rely on the accompanying statement, and will use the affidavit of {{deponent}} and any exhibits referred to in it.
  {{> closing party=Applicant}}
  ---
  {{> rights-caption}}

  @ Statement
  # Statement in Support of the Application
  ^ Pursuant to Order II Rule 3 of the Fundamental Rights (Enforcement Procedure) Rules 2009
  ## Name and description of the Applicant
  The Applicant, **{{applicant}}**, is {{applicantDescription}}.
  ## Reliefs sought
  {{#each reliefs}}
  1. {{item}}
  {{/each}}
  {{> grounds subject=application}}
  {{> closing party=Applicant}}
  ---
  {{> rights-caption}}
  # Affidavit in Support of the Application
  {{> deponent}}
  {{> source-of-knowledge}}
  {{#if inabilityReason}}
  1. The Applicant is unable to depose to this affidavit personally, because {{inabilityReason}}.
  {{/if}}
  {{> facts}}
  {{> exhibits}}
  {{> court-jurat}}
  ---
  {{> rights-caption}}

  @ Written address
  # Written Address in Support of the Application
  ## Introduction
  1. The Applicant seeks to enforce the rights guaranteed by {{provisions}}, and relies on the statement and the affidavit filed with the application.
  {{> address-body prayer="grant the reliefs sought"}}
  {{> closing party=Applicant}}
