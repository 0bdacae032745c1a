title: Witness Statement on Oath
category: Civil litigation
summary: A witness’s deposition, to be adopted as evidence in chief.
sources:
  - fct-high-court-2025/o-2-r-2
  - lagos-high-court-2019/o-5-r-1
  - federal-high-court-2019/o-3-r-3
  - evidence-act-2011/s-117
  - evidence-act-2011/s-119
  - oaths-act/s-13
guidance:
  - Keep to facts that are pleaded and that the witness knows personally.
  - The witness signs before the Commissioner for Oaths, not in chambers.
fields:
  deponentCapacity:
    label: The witness is
    type: text
    hint: Completes “I am …”.
    example: the Claimant in this suit
  facts:
    example:
      - On 12/01/2026 I agreed in writing to sell 100 bags of rice to the 1st Defendant for ₦4,500,000.00.
      - I delivered the rice myself on 02/02/2026. The storekeeper counted it and signed my waybill.
      - I have not been paid.
  documents:
    label: Documents
    type: list
    itemLabel: Document to be tendered
    itemType: text
    isRequired: false
    example:
      - The agreement dated 12/01/2026
      - The waybill dated 02/02/2026
  deponent:
    label: Witness’s full name
    type: text
    group: Deponent
    example: Adaeze Okonkwo
body: |
  {{> caption roles=plain}}
  # Witness Statement on Oath of {{deponent}}
  {{> deponent}}

  @ Means of knowledge
  1. I am {{deponentCapacity}}. I give evidence for the {{> client}}, and the facts stated here are within my own knowledge.
  {{> facts}}

  @ Documents
  {{#if documents}}
  1. I can identify the following, on which I rely:
  {{#each documents}}
  a. {{item}}.
  {{/each}}
  {{/if}}
  {{> court-jurat}}
