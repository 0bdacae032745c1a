title: Writ of Summons
category: Civil litigation
summary: Starts an action in which the facts are likely to be disputed.
sources:
  - fct-high-court-2025/o-2-r-2
  - fct-high-court-forms-2025
  - fct-high-court-2025/o-6-r-4
  - fct-high-court-2025/o-2-r-8
  - fct-high-court-2025/o-8-r-6
  - lagos-high-court-2019/o-5-r-1
  - lagos-high-court-2019/o-8-r-6
  - federal-high-court-2019/o-3-r-3
  - federal-high-court-2019/o-3-r-4
  - federal-high-court-2019/o-3-r-15
  - sheriffs-and-civil-process-act-1945/s-97
  - sheriffs-and-civil-process-act-1945/s-99
guidance:
  - The wording follows Form 1 of the FCT and Federal High Court rules. The library does not hold the Lagos forms, so compare it with Form 1 there.
  - File it with the statement of claim, the list of witnesses, their written statements and copies of the documents.
  - The FCT also requires a certificate of pre-action counselling, Lagos requires Pre-Action Protocol Form 01, and the Federal High Court requires an affidavit of non-multiplicity of action and a list of non-documentary exhibits.
fields:
  defendantAddresses:
    label: Defendants’ addresses
    type: list
    itemLabel: Defendant’s name and address
    itemType: text
    example:
      - Harbour Foods Limited, of 3 Depot Road, Idu, Abuja
      - Tunde Bello, of 9 Specimen Avenue, Jabi, Abuja
  writMonths:
    label: Months for which the writ may be served
    type: number
    hint: See that court’s rules.
  reliefs:
    label: Reliefs
    type: list
    itemLabel: Relief
    example:
      - The sum of ₦4,500,000.00, being the price of 100 bags of rice sold and delivered to the 1st Defendant and guaranteed by the 2nd Defendant.
      - Interest on the judgment sum at 10% a year from judgment until payment.
      - The costs of this action.
  isLiquidated:
    label: The claim is only for a debt or liquidated sum
    type: toggle
    isRequired: false
    example: yes
  debt:
    label: Amount claimed
    type: money
    example: 4,500,000
  costs:
    label: Costs claimed
    type: money
    example: 150,000
  claimantAddress:
    label: Claimant’s address
    type: text
    example: 7 Model Street, Gwarinpa, Abuja
  hasCertificate:
    label: Add a certificate of pre-action counselling
    type: toggle
    isRequired: false
    hint: Required in the FCT.
    example: yes
body: |
  {{> caption roles=plain}}

  @ Command to appear
  # Writ of Summons
  | **To:**
  {{#each defendantAddresses}}
  + {{item}}
  {{/each}}
  **YOU ARE HEREBY COMMANDED** that within {{> appearance-days}} after the service of this writ on you, inclusive of the day of service, you cause an appearance to be entered for you in an action at the suit of **{{claimants}}**. **TAKE NOTICE** that if you fail to do so the {{> claimants}} may proceed, and judgment may be given in your absence.
  {{> issue-by-registrar}}

  @ Memorandum
  ## Memorandum to be subscribed on the writ
  This writ is to be served within {{#if court=other}}{{writMonths}}{{else}}{{court.writMonths}}{{/if}} calendar months from the date of its issue or, if it is renewed, within the period of the renewal, and not afterwards.
  A defendant may enter appearance personally or by a legal practitioner, by handing in the appropriate forms, duly completed, at the Registry of the Judicial Division in which the action is brought, or by sending them to the Registry by registered post.
  {{> outside-service process=summons}}

  @ Endorsement of claim
  ## Endorsement of claim
  The {{> claimants}} {{claimants|count:claims/claim}} against the {{> defendants}} as follows:
  {{#each reliefs}}
  1. {{item}}
  {{/each}}
  {{#if isLiquidated}}
  The amount claimed is {{debt}}, with {{costs}} for costs. If that amount and those costs are paid to the legal practitioner named below within the time allowed for appearance, these proceedings shall terminate.
  {{/if}}

  @ Endorsement of address
  This writ was issued by **{{counselName}}**, whose address for service is {{counselAddress}}, legal practitioner for the {{> claimants}}, whose address is {{claimantAddress}}.
  {{> signature capacity="Counsel to the {{> claimants}}"}}

  @ Endorsement of service
  ## Endorsement after service
  | This writ was served by me at ______________________________ on the Defendant by ______________________________ on the ______ day of ______________, 20____.
  + Endorsed the ______ day of ______________, 20____.
  +
  + Signed: _____________________________
  + Address: ____________________________

  @ Pre-action counselling
  {{#if hasCertificate}}
  ---
  {{> caption roles=plain}}

  @ Certificate
  # Certificate of Pre-action Counselling
  I, **{{counselName}}**, legal practitioner for **{{claimants}}**, certify that I have counselled my client on the strength and weakness of this case, and have explained the opportunities for resolving it by alternative dispute resolution and the possibility of reconciliation between the parties. Should the case turn out to be frivolous, I am prepared to be liable as the Rules of this Court provide.
  Dated this ______ day of ______________, 20____.
  {{> signature capacity="Counsel to the {{> claimants}}"}}
  {{#each claimants}}
  >> ______________________________
  + **{{item}}**
  {{/each}}
  {{/if}}
