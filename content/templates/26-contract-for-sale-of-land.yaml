title: Contract for the Sale of Land
category: Property
summary: The agreement that binds seller and buyer before the deed is executed.
sources:
  - land-use-act-1978/s-22
  - land-use-act-1978/s-26
  - rpc-2023/r-10
guidance:
  - The contract passes no legal interest. Completion is by a deed of assignment, with the Governor’s consent.
  - The periods for deducing title and raising requisitions are suggestions. Change them in Word if the parties agree on others.
  - The library does not hold the States’ conveyancing and land registration laws. The wording follows common practice.
fields:
  price:
    label: Price
    type: money
    example: 45,000,000
  deposit:
    label: Deposit
    type: money
    example: 4,500,000
  stakeholder:
    label: Who holds the deposit
    type: text
    example: the Vendor’s solicitor
  completionDate:
    label: Completion date
    type: date
    example: 2027-05-31
  interestRate:
    label: Interest on late completion, % a year
    type: number
    example: "15"
  chattels:
    label: Fittings and chattels included
    type: multiline
    isRequired: false
  state:
    label: State where the land lies
    type: text
    example: Lagos State
body: |
  {{> commencement title="Contract for the Sale of Land" name=AGREEMENT}}
  {{> party key=vendor role=Vendor kind=individual name="Folake Ọ̀ṣunlana" address="2 Specimen Close, Surulere, Lagos"}} of the one part;
  ## And
  {{> party key=purchaser role=Purchaser kind=company name="Harbour Foods Limited" address="3 Depot Road, Idu, Abuja"}} of the other part.

  @ Title
  ## It is agreed as follows
  {{> root-of-title role=Vendor}}

  @ Price and deposit
  1. **Sale.** The Vendor, as beneficial owner, shall sell and the Purchaser shall buy the unexpired residue of that interest, free from encumbrances, for {{price}}.
  {{#if chattels}}
  1. **Chattels.** The price includes {{chattels}}.
  {{/if}}
  1. **Deposit.** On signing this Agreement the Purchaser shall pay a deposit of {{deposit}} to {{stakeholder}}, to be held as stakeholder. The balance of {{sum price -deposit}} is payable on completion.

  @ Investigation of title
  1. **Title.** The Vendor shall deliver copies of the title documents within 7 days. The Purchaser may raise requisitions within 14 days after receiving them, and the Vendor shall answer within 7 days.
  1. **Consent.** The sale is conditional on the consent required by the Land Use Act. The Vendor shall sign the application for it, and the Purchaser shall bear the consent fees, stamp duty and registration fees. Each party shall bear its own taxes and legal fees.

  @ Completion
  1. **Completion.** The sale shall be completed on {{completionDate}}, when, against payment of the balance, the Vendor shall deliver:
  a. a duly executed deed of assignment;
  a. the original title documents, and receipts for all outgoings to that date; and
  a. vacant possession of the Property.
  1. **Risk.** Until completion the Property is at the Vendor’s risk, and the Vendor shall keep it in its present condition and shall not deal with it.

  @ Default
  1. **Delay.** If completion is delayed by the Purchaser’s default, the Purchaser shall pay interest on the balance at {{interestRate}}% a year until completion.
  1. **Notice to complete.** After the completion date, a party who is ready to complete may give the other 21 days’ written notice to do so, and time shall then be of the essence. If the Purchaser fails to comply, the Vendor may rescind and keep the deposit. If the Vendor fails to comply, the Purchaser may rescind and recover the deposit, or seek specific performance.
  1. **Failure of title or consent.** If the Vendor cannot show good title, or consent is refused without the Purchaser’s fault, the Purchaser may rescind, and all money paid shall be refunded within 14 days.
  1. **Governing law.** The law in force in {{state}} governs this Agreement.
  {{> further-clauses}}
  {{> testimonium document=Agreement}}
  {{> property-schedule}}
  {{> agreement-execution key=vendor role=Vendor}}
  {{> agreement-execution key=purchaser role=Purchaser}}
  {{> franking}}
