title: Terms of Settlement
category: Civil litigation
summary: Records a settlement, to be entered as a consent judgment.
sources:
  - fct-high-court-2025/o-28-r-1
  - fct-high-court-2025/o-42-r-5
  - lagos-high-court-2019/o-39-r-6
  - lagos-high-court-2019/o-39-r-7
  - federal-high-court-2019/o-23-r-8
  - federal-high-court-2019/o-23-r-9
guidance:
  - Where a defendant has counsel, judgment by consent needs that counsel’s consent. The Federal High Court requires the defendant’s written consent, countersigned by counsel. Have every party sign.
  - "Write each term so that it can be enforced as a judgment: who does what, and by when."
  - In Lagos and the Federal High Court, a defendant without counsel must consent in person in open court.
fields:
  dispute:
    label: What the suit claims
    type: multiline
    hint: Completes “commenced this suit claiming …”.
    example: the price of rice sold and delivered
  hasPayment:
    label: Money is to be paid
    type: toggle
    isRequired: false
    example: yes
  payer:
    label: Who pays
    type: text
    example: the 1st Defendant
  payee:
    label: Who is paid
    type: text
    example: the Claimant
  amount:
    label: Amount
    type: money
    example: 3,600,000
  paymentTerms:
    label: When and how
    type: multiline
    example: in three equal monthly instalments, the first on 31/03/2027
  terms:
    label: Further terms
    type: list
    itemLabel: Further term
    isRequired: false
    example:
      - The Claimant shall collect the 40 rejected bags within 14 days.
  costsTerm:
    label: Costs
    type: text
    defaultValue: Each party shall bear its own costs.
  otherCounsel:
    label: The other side’s counsel
    type: text
    example: Musa Ibrahim, Esq.
  otherCounselAddress:
    label: That counsel’s address
    type: text
    example: 4 Sample Close, Garki, Abuja
body: |
  {{> caption roles=plain}}
  # Terms of Settlement

  @ Recitals
  ## Whereas
  1. The {{> claimants}} commenced this suit claiming {{dispute}}.
  1. The parties, each having had legal advice, have freely agreed to settle their dispute on the terms below.

  @ Terms
  ## It is agreed as follows
  %
  {{#if hasPayment}}
  1. The sum of {{amount}} shall be paid by {{payer}} to {{payee}} {{paymentTerms}}.
  1. If any payment is not made when it is due, the whole unpaid balance shall at once become due and may be enforced as a judgment of this Court.
  {{/if}}
  {{#each terms}}
  1. {{item}}
  {{/each}}
  1. These terms are in full and final settlement of every claim and counterclaim in this suit.
  1. {{costsTerm}}
  1. These terms shall be entered as the consent judgment of this Honourable Court, with liberty to apply for the purpose of carrying them into effect.
  {{> dating}}

  @ Signatures
  {{#each claimants}}
  || ______________________________
  + **{{item}}**, {{@rank}}{{> claimant}}
  {{/each}}
  {{#each defendants}}
  || ______________________________
  + **{{item}}**, {{@rank}}Defendant
  {{/each}}
  {{> signature capacity="Counsel to the {{> client}}"}}

  @ Other counsel
  >> ______________________________
  + **{{otherCounsel}}**
  + Counsel to the {{#if side=second}}{{> claimants}}{{else}}{{> defendants}}{{/if}}
  + {{otherCounselAddress}}
  + (NBA seal)
