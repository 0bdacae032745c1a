title: Partnership Agreement
category: Corporate and commercial
summary: Sets the capital, shares and management of a general partnership.
sources:
  - cama-2020/s-19
  - cama-2020/s-814
  - cama-2020/s-815
guidance:
  - A partnership may not have more than 20 members, with exceptions that include legal practitioners and accountants.
  - Unless the firm uses only the partners’ own names, register the business name within 28 days of starting business.
  - List at least two partners, and check that their shares add up to 100%. The library does not hold the States’ partnership laws, or the text of the Arbitration and Mediation Act 2023.
fields:
  date:
    label: Date of the document
    type: date
    isRequired: false
    example: 2027-03-05
  partners:
    label: Partners
    type: list
    itemLabel: Partner
    itemFields:
      - key: name
        label: Name
        type: text
      - key: address
        label: Address
        type: text
      - key: capital
        label: Capital contributed
        type: money
      - key: share
        label: Share of profit and loss, %
        type: number
    example:
      - name: Adaeze Okonkwo
        address: 7 Model Street, Gwarinpa, Abuja
        capital: 6,000,000
        share: "60"
      - name: Sani Garba
        address: 5 Trial Street, Nyanya, Abuja
        capital: 4,000,000
        share: "40"
  business:
    label: Business
    type: text
    example: wholesale trade in foodstuffs
  firmName:
    label: Firm’s name
    type: text
    example: Okonkwo Garba Provisions
  businessAddress:
    label: Place of business
    type: text
    example: Shop 14, Model Market, Abuja
  startDate:
    label: Start date
    type: date
    example: 2027-04-01
  bank:
    label: Bank
    type: text
    example: Example Bank Plc
  spendingLimit:
    label: Most that one partner may commit alone
    type: money
    example: 500,000
  yearEnd:
    label: Financial year ends
    type: text
    defaultValue: 31 December
  noticeMonths:
    label: Notice to retire, in months
    type: number
    example: "3"
  state:
    label: State whose law governs
    type: text
    example: the Federal Capital Territory
body: |
  # Partnership Agreement

  @ Commencement and parties
  **THIS PARTNERSHIP AGREEMENT** is made this {{date|long}} between the following (the “**Partners**”):
  {{#each partners}}
  1. **{{name}}**, of {{address}}.
  {{/each}}

  @ The business
  ## It is agreed as follows
  %
  1. **Business.** From {{startDate}} the Partners shall carry on the business of {{business}} in partnership, under the name **{{firmName}}** (the “**Firm**”), at {{businessAddress}} or any other place they agree.
  1. **Duration.** The partnership continues until it is dissolved under this Agreement. The death, retirement, expulsion or bankruptcy of a Partner does not dissolve it as between the others, if at least two remain.

  @ Capital and profits
  1. **Capital and shares.** The capital of the Firm is {{sum partners.capital}}. The Partners shall contribute it, and share profits and losses, as follows:
  {{#each partners}}
  a. {{name}}: capital of {{capital|figures}}, and a share of {{share}}%.
  {{/each}}
  1. **Property.** Everything acquired with the Firm’s money or for its business, including its name and goodwill, is partnership property.
  1. **Drawings.** A Partner may draw on account of profit only the sums that all the Partners agree, and shall repay any excess once the accounts are settled.

  @ Management
  1. **Bank.** The Firm’s money shall be paid into its account with {{bank}}, which any two Partners together may operate.
  1. **Accounts.** Proper books shall be kept at the place of business, open to every Partner. Accounts shall be drawn up to {{yearEnd}} each year and signed by the Partners.
  1. **Duties.** Each Partner shall attend diligently to the business, act in good faith towards the others, account for every benefit derived from the Firm, and not compete with it.
  1. **Decisions.** Ordinary matters are decided by a majority of the Partners. The consent of all is needed to:
  a. admit a partner, or change the nature of the business;
  a. borrow, lend or give a guarantee in the Firm’s name;
  a. commit the Firm to more than {{spendingLimit}} in one transaction; or
  a. assign or charge a share in the Firm.

  @ Retirement and dissolution
  1. **Retirement.** A Partner may retire by giving the others {{noticeMonths}} {{noticeMonths|count:month’s/months’}} written notice.
  1. **Expulsion.** A Partner who commits a serious or persistent breach of this Agreement, or becomes bankrupt, may be expelled by written notice from all the others, after a fair opportunity to be heard.
  1. **Outgoing share.** The continuing Partners may buy the share of a Partner who dies, retires or is expelled, at a value fixed by an independent chartered accountant, payable within 12 months. If they do not elect to do so within three months, the Firm shall be wound up.
  1. **Dissolution.** The Partners may dissolve the Firm by written agreement. Its assets shall then be applied in paying its debts, then the Partners’ advances, then their capital, and any surplus shall be divided in their profit shares.
  1. **Disputes.** A dispute that is not settled by negotiation within 30 days shall be referred to a sole arbitrator under the Arbitration and Mediation Act 2023. The law in force in {{state}} governs this Agreement.
  {{> further-clauses}}
  {{> testimonium document=Agreement}}

  @ Execution and attestation
  {{#each partners}}
  || **SIGNED** by **{{name}}**
  +
  +
  + ______________________________
  {{> witness}}
  {{/each}}
  {{> franking}}
