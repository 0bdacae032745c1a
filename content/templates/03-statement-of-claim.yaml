title: Statement of Claim
category: Civil litigation
summary: Pleads the claimant’s material facts and reliefs.
sources:
  - fct-high-court-2025/o-15-r-2
  - fct-high-court-2025/o-16-r-1
  - lagos-high-court-2019/o-17-r-2
  - lagos-high-court-2019/o-18-r-1
  - federal-high-court-2019/o-13-r-1
  - rpc-2023/r-10
guidance:
  - Plead material facts, not evidence or law. Give dates, sums and numbers in figures.
  - State each relief specifically, and keep distinct claims separate.
fields:
  partyDescriptions:
    label: The parties
    type: list
    itemLabel: Description of a party
    hint: Say who each party is, and where each lives or does business.
    example:
      - The Claimant is a trader in foodstuffs who carries on business at 7 Model Street, Gwarinpa, Abuja.
      - The 1st Defendant is a company incorporated in Nigeria, with its registered office at 3 Depot Road, Idu, Abuja. The 2nd Defendant is its managing director.
  facts:
    label: Material facts
    type: list
    itemLabel: Paragraph
    example:
      - By a written agreement dated 12/01/2026, the Claimant agreed to sell 100 bags of rice to the 1st Defendant for ₦4,500,000.00, payable on delivery. The 2nd Defendant guaranteed payment in the same agreement.
      - The Claimant delivered the rice on 02/02/2026, and the 1st Defendant accepted it.
      - The Defendants have paid nothing, despite a written demand dated 04/01/2027.
  specialDamages:
    label: Special damages
    type: list
    itemLabel: Item of special damage
    itemFields:
      - key: loss
        label: Loss
        type: text
      - key: amount
        label: Amount
        type: money
    isRequired: false
    example:
      - loss: Cost of haulage
        amount: 180,000
  documents:
    label: Documents
    type: list
    itemLabel: Document pleaded
    itemType: text
    isRequired: false
    example:
      - The agreement dated 12/01/2026
      - The waybill dated 02/02/2026
  reliefs:
    label: Reliefs
    type: list
    itemLabel: Relief
    example:
      - The sum of ₦4,500,000.00, being the price of the rice.
      - Special damages of ₦180,000.00.
      - Interest on the judgment sum at 10% a year from judgment until payment.
      - The costs of this action.
body: |
  {{> caption roles=plain}}
  # Statement of Claim

  @ Introductory averments
  {{#each partyDescriptions}}
  1. {{item}}
  {{/each}}

  @ Material facts
  {{#each facts}}
  1. {{item}}
  {{/each}}

  @ Special damages
  {{#if specialDamages}}
  1. By reason of these matters the {{> claimants}} {{claimants|count:has/have}} suffered special damage of {{sum specialDamages.amount}}, the particulars of which are:
  {{#each specialDamages}}
  a. {{loss}}: {{amount|figures}}.
  {{/each}}
  {{/if}}

  @ Documents pleaded
  {{#if documents}}
  1. At the trial the {{> claimants}} will rely on the following:
  {{#each documents}}
  a. {{item}}.
  {{/each}}
  {{/if}}

  @ Reliefs
  1. **WHEREFORE** the {{> claimants}} {{claimants|count:claims/claim}} against the {{> defendants}} as follows:
  {{#each reliefs}}
  a. {{item}}
  {{/each}}
  {{> closing party="{{> claimants}}"}}
