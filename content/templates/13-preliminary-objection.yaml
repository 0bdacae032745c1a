title: Notice of Preliminary Objection
category: Civil litigation
summary: Challenges the court’s jurisdiction or the competence of the suit.
sources:
  - fct-high-court-2025/o-22-r-1
  - fct-high-court-2025/o-22-r-2
  - lagos-high-court-2019/o-24-r-2
  - federal-high-court-2019/o-29-r-1
  - federal-high-court-2019/o-29-r-2
  - federal-high-court-2019/o-29-r-4
guidance:
  - Demurrer is abolished, so consider raising the point in the defence as well.
  - In the Federal High Court, an objection to jurisdiction is made within 30 days of service, with a memorandum of conditional appearance.
  - File a written address with it, and an affidavit if it rests on facts.
fields:
  side:
    example: second
  serviceAddresses:
    example:
      - |-
        The Claimant, by her counsel,
        Musa Ibrahim, Esq.,
        4 Sample Close, Garki, Abuja
  order:
    label: Order sought
    type: choice
    choices:
      - value: strike
        label: Striking out the suit
        terms:
          verb: striking out
      - value: dismiss
        label: Dismissing the suit
        terms:
          verb: dismissing
    example: strike
  reason:
    label: Reason, in short
    type: multiline
    hint: Completes “on the ground that …”.
    example: this Honourable Court lacks jurisdiction to entertain it
  furtherPrayers:
    label: Further prayers
    type: list
    itemLabel: Further prayer
    isRequired: false
  grounds:
    example:
      - The writ of summons was not signed by a legal practitioner or by the Claimant.
      - The suit was therefore not commenced by due process of law.
body: |
  {{> caption roles=applicant}}
  # Notice of Preliminary Objection
  {{> enabling-rule rule="{{court.objectionRule}}"}}

  @ Objection and prayers
  **TAKE NOTICE** that at or before the hearing of this suit the {{> client}} will raise a preliminary objection to it, and will ask this Honourable Court for:
  1. **AN ORDER** {{order.verb}} this suit on the ground that {{reason}}.
  {{#each furtherPrayers}}
  1. {{item}}
  {{/each}}
  {{> omnibus-prayer}}
  {{> grounds subject=objection}}
  {{> closing party="{{> client}}"}}
