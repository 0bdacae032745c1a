title: Originating Summons
category: Civil litigation
summary: Asks the court to construe a document or an enactment.
sources:
  - fct-high-court-2025/o-2-r-3
  - fct-high-court-forms-2025
  - lagos-high-court-2019/o-5-r-4
  - lagos-high-court-2019/o-5-r-5
  - federal-high-court-2019/o-3-r-6
  - federal-high-court-2019/o-3-r-9
  - sheriffs-and-civil-process-act-1945/s-97
  - sheriffs-and-civil-process-act-1945/s-99
guidance:
  - Use a writ instead where the facts are seriously disputed.
  - File it with an affidavit, the exhibits and a written address, and with the pre-action or non-multiplicity document that your court requires.
  - The wording follows FCT Form 3. The library does not hold the Lagos forms, so compare it with Form 3 there.
fields:
  subject:
    label: In the matter of
    type: multiline
    example: The construction of clause 6 of the Supply Agreement dated 12/01/2026
  defendantAddresses:
    label: Defendants’ addresses
    type: list
    itemLabel: Defendant’s name and address
    itemType: text
    example:
      - Harbour Foods Limited, of 3 Depot Road, Idu, Abuja
      - Tunde Bello, of 9 Specimen Avenue, Jabi, Abuja
  claimantAddress:
    label: Claimant’s address
    type: text
    example: 7 Model Street, Gwarinpa, Abuja
  interest:
    label: Nature of the claimant’s interest
    type: multiline
    hint: Completes “who claims to be …”.
    example: entitled to payment under the Supply Agreement dated 12/01/2026
  questions:
    label: Questions
    type: list
    itemLabel: Question
    example:
      - Whether, on a true construction of clause 6 of the Supply Agreement, the price falls due on delivery or only on resale.
  reliefs:
    label: Reliefs
    type: list
    itemLabel: Relief
    example:
      - A DECLARATION that the price under clause 6 of the Supply Agreement falls due on delivery.
      - The costs of this action.
body: |
  {{> caption roles=plain}}

  @ Subject
  | **IN THE MATTER OF:** {{subject}}
  # Originating Summons

  @ Command to appear
  **LET** {{defendantAddresses}}, within {{> appearance-days}} after service of this summons, inclusive of the day of service, cause an appearance to be entered to this summons, which is issued on the application of **{{claimants}}**, of {{claimantAddress}}, who {{claimants|count:claims/claim}} to be {{interest}}, for the determination of the following {{questions|count:question/questions}}:

  @ Questions for determination
  {{#each questions}}
  1. {{item}}
  {{/each}}

  @ Reliefs
  **AND** upon that determination the {{> claimants}} {{claimants|count:claims/claim}}:
  %
  {{#each reliefs}}
  1. {{item}}
  {{/each}}
  {{> issue-by-registrar}}

  @ Endorsements
  If a defendant does not enter an appearance within the time stated, such order may be made and such proceedings taken as the Court thinks just.
  {{> outside-service process=summons}}

  @ Endorsement of address
  This summons was taken out by **{{counselName}}**, whose address for service is {{counselAddress}}, legal practitioner for the {{> claimants}}.
  {{> signature capacity="Counsel to the {{> claimants}}"}}
