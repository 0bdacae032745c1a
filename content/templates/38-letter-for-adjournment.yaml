title: Letter Requesting an Adjournment
category: Letters and general
summary: Asks the court for another date.
sources:
  - fct-high-court-2025/o-38-r-6
  - fct-high-court-2025/o-30-r-8
  - rpc-2023/r-10
guidance:
  - An adjournment is at the court’s discretion, and a letter does not secure one. Send a colleague if you can.
  - Address it to the Registrar, deliver it early and copy the other side.
  - In the FCT, a party may not ask more than twice to adjourn a motion.
fields:
  recipient:
    example: |-
      The Registrar,
      Court 12, High Court of the Federal Capital Territory,
      Maitama, Abuja
  suitNumber:
    label: Suit number
    type: text
    example: FCT/HC/CV/1204/2027
  parties:
    label: Parties
    type: text
    example: Okonkwo v Harbour Foods Limited
  party:
    label: You act for
    type: text
    example: the Claimant
  judge:
    label: Judge or magistrate
    type: text
    example: Hon. Justice A. B. Sample
  hearingDate:
    label: Date now fixed
    type: date
    example: 2027-03-10
  purpose:
    label: Fixed for
    type: text
    example: trial
  reason:
    label: Reason
    type: multiline
    example: Counsel handling the matter must appear in the Court of Appeal that morning, on a hearing notice served yesterday.
  proposedDates:
    label: Proposed dates
    type: list
    itemLabel: Proposed date
    itemFields:
      - key: proposedDate
        label: Date
        type: date
    example:
      - proposedDate: 2027-04-13
      - proposedDate: 2027-04-20
  opponentPosition:
    label: The other side
    type: choice
    choices:
      - value: informed
        label: Has been informed
        terms:
          words: We have informed counsel on the other side of this request.
      - value: agrees
        label: Does not object
        terms:
          words: Counsel on the other side has been informed and does not object.
    isRequired: false
    example: informed
  copies:
    example:
      - Musa Ibrahim, Esq., counsel to the Defendants
body: |
  {{> letterhead}}

  @ The matter
  ## Suit No. {{suitNumber}}: {{parties}}
  + Request for an adjournment
  We are counsel to {{party}} in this matter, which is before {{judge}} on {{hearingDate}} for {{purpose}}.

  @ Reason and request
  We regret that we must ask for an adjournment. {{reason}}
  Subject to the convenience of the Court, we respectfully propose the following {{proposedDates|count:date/dates}}:
  {{#each proposedDates}}
  1. {{proposedDate}}
  {{/each}}
  {{#if opponentPosition}}
  {{opponentPosition.words}}
  {{/if}}
  We apologise for the inconvenience, and would be grateful if you would bring this letter to the attention of the Court.
  {{> letter-closing}}
