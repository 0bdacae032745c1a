title: Statement of Defence
category: Civil litigation
summary: Answers the claim, with an optional counterclaim.
sources:
  - fct-high-court-2025/o-15-r-1
  - fct-high-court-2025/o-17-r-1
  - fct-high-court-2025/o-17-r-2
  - fct-high-court-2025/o-17-r-3
  - fct-high-court-2025/o-17-r-6
  - lagos-high-court-2019/o-17-r-1
  - lagos-high-court-2019/o-19-r-1
  - lagos-high-court-2019/o-19-r-6
  - federal-high-court-2019/o-7-r-1
  - federal-high-court-2019/o-13-r-2
guidance:
  - It is due within 21 days of service in the FCT, and within 42 days in Lagos. In the Federal High Court it is filed with the memorandum of appearance, within 30 days.
  - Answer the substance of each allegation. A bare denial of a debt is not a sufficient defence.
  - File it with the list of witnesses, their statements and copies of the documents. The Federal High Court also requires a list of non-documentary exhibits.
fields:
  defendingParty:
    label: If you act for only some defendants, which
    type: text
    isRequired: false
    hint: For example, 2nd Defendant.
  admitted:
    label: Paragraphs admitted
    type: text
    isRequired: false
    example: 1 and 2
  notAdmitted:
    label: Paragraphs neither admitted nor denied
    type: text
    isRequired: false
  denied:
    label: Paragraphs denied
    type: text
    example: 3, 4 and 5
  facts:
    label: The defendant’s case
    type: list
    itemLabel: Paragraph
    example:
      - In answer to paragraph 4, only 60 bags were delivered on 02/02/2026, and 40 of those were mouldy.
      - The 1st Defendant rejected the delivery in writing on 03/02/2026.
  pointOfLaw:
    label: Point of law to be raised
    type: multiline
    isRequired: false
    hint: Completes “It will be contended that …”.
  hasCounterclaim:
    label: Add a counterclaim
    type: toggle
    isRequired: false
    example: yes
  counterclaimFacts:
    label: Facts of the counterclaim
    type: list
    itemLabel: Counterclaim paragraph
    example:
      - The 1st Defendant paid ₦300,000.00 to store the rejected rice, which the Claimant failed to collect.
  counterclaimReliefs:
    label: Reliefs counterclaimed
    type: list
    itemLabel: Relief
    example:
      - The sum of ₦300,000.00, being the cost of storage.
      - The costs of the counterclaim.
  serviceAddresses:
    example:
      - |-
        The Claimant, by her counsel,
        Musa Ibrahim, Esq.,
        4 Sample Close, Garki, Abuja
body: |
  {{> caption roles=plain}}

  @ Title
  # Statement of Defence{{#if hasCounterclaim}} and Counterclaim{{/if}}{{#if defendingParty}} of the {{defendingParty}}{{/if}}

  @ General traverse
  **SAVE AND EXCEPT** as expressly admitted below, every allegation of fact in the Statement of Claim is denied by the {{> defending-party}}, as if each were set out here and traversed in turn.

  @ Admissions and denials
  {{#if admitted}}
  1. The following paragraphs of the Statement of Claim are admitted: {{admitted}}.
  {{/if}}
  {{#if notAdmitted}}
  1. The following paragraphs of the Statement of Claim are outside the knowledge of the {{> defending-party}} and are not admitted, and strict proof of them is required: {{notAdmitted}}.
  {{/if}}
  1. The following paragraphs of the Statement of Claim are denied, and strict proof of them is required: {{denied}}.

  @ The defendant’s case
  {{#each facts}}
  1. {{item}}
  {{/each}}
  {{#if pointOfLaw}}
  1. It will be contended at or before the trial that {{pointOfLaw}}.
  {{/if}}
  1. The {{> claimants}} {{claimants|count:is/are}} not entitled to the reliefs claimed or any of them, and the action should be dismissed with costs.

  @ Counterclaim
  {{#if hasCounterclaim}}
  ## Counterclaim
  1. By way of counterclaim, the facts pleaded in the Statement of Defence above are repeated.
  {{#each counterclaimFacts}}
  1. {{item}}
  {{/each}}
  1. **WHEREFORE** the following reliefs are counterclaimed by the {{> defending-party}} against the {{> claimants}}:
  {{#each counterclaimReliefs}}
  a. {{item}}
  {{/each}}
  {{/if}}
  {{> closing party="{{> defending-party}}"}}
