title: Letter of Demand
category: Letters and general
summary: Demands payment of a debt before action.
sources:
  - rpc-2023/r-10
  - lagos-high-court-2019/o-5-r-1
guidance:
  - Keep proof of delivery, and check that the claim is still within the limitation period. The library does not hold the limitation laws.
  - In Lagos, a writ must be filed with Pre-Action Protocol Form 01 and its documents. This letter alone may not satisfy the protocol, which the library does not hold.
fields:
  recipient:
    example: |-
      The Managing Director,
      Harbour Foods Limited,
      3 Depot Road, Idu, Abuja
  amount:
    label: Amount owed
    type: money
    example: 4,500,000
  client:
    label: Client
    type: text
    example: Adaeze Okonkwo
  facts:
    label: How the debt arose
    type: list
    itemLabel: Paragraph
    example:
      - By an agreement dated 12/01/2026, you bought 100 bags of rice from our client, payable on delivery.
      - Our client delivered the rice on 02/02/2026. You have not paid, despite her reminders.
  days:
    label: Days allowed for payment
    type: number
    example: "14"
  paymentDetails:
    label: How to pay
    type: multiline
    isRequired: false
  offersMediation:
    label: Offer a meeting or mediation
    type: toggle
    isRequired: false
    example: yes
body: |
  {{> letterhead}}

  @ Heading and instructions
  ## Demand for payment of {{amount|figures}} owed to {{client}}
  We are solicitors to **{{client}}** (“our client”), on whose instructions we write. Our instructions are as follows:

  @ Facts
  {{#each facts}}
  1. {{item}}
  {{/each}}

  @ Demand
  We **DEMAND** that you pay our client **{{amount}}** within {{days}} {{days|count:day/days}} of receiving this letter.{{#if paymentDetails}} Payment should be made as follows: {{paymentDetails}}.{{/if}}
  {{#if offersMediation}}
  If you dispute the debt, please give us your reasons in writing within that time. Our client is willing to meet you, or to go to mediation, to resolve the matter.
  {{/if}}
  **TAKE NOTICE** that if you do not pay, we are instructed to begin proceedings to recover the debt, with interest and costs, without further notice. All our client’s rights are reserved.
  {{> letter-closing}}
