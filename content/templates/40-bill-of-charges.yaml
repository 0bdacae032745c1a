title: Bill of Charges
category: Letters and general
summary: Itemises fees and disbursements, and adds them up.
sources:
  - legal-practitioners-act-1975/s-16
  - rpc-2023/r-48
  - rpc-2023/r-52
  - legal-practitioners-remuneration-order-2023
guidance:
  - To sue for your charges, you must first deliver a signed bill with particulars of the principal items, and ordinarily wait one month.
  - Serve it on the client personally, leave it at the client’s last known address, or post it there.
  - Fees must comply with the Remuneration Order 2023, whose text the library does not hold.
fields:
  recipient:
    example: |-
      Adaeze Okonkwo,
      7 Model Street, Gwarinpa, Abuja
  matter:
    label: Matter
    type: text
    example: Okonkwo v Harbour Foods Limited
  fees:
    label: Professional fees
    type: list
    itemLabel: Item of work
    itemFields:
      - key: workDate
        label: Date
        type: date
      - key: work
        label: Work done
        type: multiline
      - key: amount
        label: Fee
        type: money
    example:
      - workDate: 2027-01-04
        work: Taking instructions and writing a letter of demand
        amount: 200,000
      - workDate: 2027-02-01
        work: Drafting and filing the writ and its accompanying processes
        amount: 800,000
  disbursements:
    label: Disbursements
    type: list
    itemLabel: Disbursement
    itemFields:
      - key: expense
        label: Expense
        type: text
      - key: amount
        label: Amount
        type: money
    isRequired: false
    example:
      - expense: Filing and service fees
        amount: 45,500
  tax:
    label: Value added tax
    type: money
    isRequired: false
    example: 75,000
  paid:
    label: Already paid on account
    type: money
    isRequired: false
    example: 500,000
  paymentDetails:
    label: How to pay
    type: multiline
    isRequired: false
body: |
  {{> letterhead}}

  @ Heading
  # Bill of Charges
  | **Matter:** {{matter}}

  @ Professional fees
  ## Professional fees
  {{#each fees}}
  | {{workDate}}: {{work}} :: {{amount|figures}}
  {{/each}}

  @ Disbursements
  {{#if disbursements}}
  ## Disbursements
  {{/if}}
  {{#each disbursements}}
  | {{expense}} :: {{amount|figures}}
  {{/each}}

  @ Tax and balance
  ## Summary
  {{#if tax}}
  | Value added tax :: {{tax|figures}}
  {{/if}}
  | **Total of this bill:** {{sum fees.amount disbursements.amount tax}}
  {{#if paid}}
  | Less paid on account :: {{paid|figures}}
  | **Balance: {{sum fees.amount disbursements.amount tax -paid}}**
  {{/if}}

  @ Payment
  This bill is delivered under section 16 of the Legal Practitioners Act. Please pay any balance due within one month of its delivery.{{#if paymentDetails}} Payment should be made as follows: {{paymentDetails}}.{{/if}}
  {{> letter-closing}}
