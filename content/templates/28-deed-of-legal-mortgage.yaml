title: Deed of Legal Mortgage
category: Property
summary: Secures a loan on land.
sources:
  - land-use-act-1978/s-22
  - land-use-act-1978/s-26
  - cama-2020/s-102
  - cama-2020/s-222
guidance:
  - A legal mortgage of a statutory right of occupancy needs the Governor’s consent, unless the mortgagee already holds an equitable mortgage created with that consent. It should be stamped and registered.
  - The way a legal mortgage is created depends on the State’s property law, which the library does not hold. Check that the method you choose is available there.
  - A charge created by a company must also be registered with the Corporate Affairs Commission within 90 days of its creation, or it is void against a liquidator and creditors.
fields:
  principal:
    label: Loan
    type: money
    example: 20,000,000
  repaymentDate:
    label: Date for repayment
    type: date
    example: 2028-03-31
  interestRate:
    label: Interest, % a year
    type: number
    example: "22.5"
  interestPeriod:
    label: Interest is paid
    type: choice
    choices:
      - value: monthly
        label: Monthly
        terms:
          word: monthly
      - value: quarterly
        label: Quarterly
        terms:
          word: quarterly
      - value: yearly
        label: Yearly
        terms:
          word: yearly
    example: monthly
  method:
    label: The mortgage is by
    type: choice
    choices:
      - value: subdemise
        label: Sub-demise
      - value: assignment
        label: Assignment
      - value: charge
        label: Charge by way of legal mortgage
    example: charge
  state:
    label: State where the land lies
    type: text
    example: Lagos State
body: |
  {{> commencement title="Deed of Legal Mortgage" name="DEED OF LEGAL MORTGAGE"}}
  {{> party key=mortgagor role=Mortgagor kind=individual name="Folake Ọ̀ṣunlana" address="2 Specimen Close, Surulere, Lagos"}} of the one part;
  ## And
  {{> party key=mortgagee role=Mortgagee kind=company name="Example Bank Plc" address="1 Bank Row, Central Area, Abuja"}} of the other part.

  @ Recitals
  ## Recitals
  {{> root-of-title role=Mortgagor}}
  1. The Mortgagee has agreed to lend the Mortgagor {{principal}} (the “**Loan**”) on the security of the Property.

  @ Testatum
  ## Now this deed witnesses as follows
  %

  @ Covenant to repay
  1. **Repayment.** In consideration of the Loan, the receipt of which the Mortgagor acknowledges, the Mortgagor covenants to repay it on {{repaymentDate}}, and until it is repaid to pay interest on the outstanding balance at {{interestRate}}% a year, {{interestPeriod.word}} in arrears. The Loan, that interest and the costs due under this Deed are the “**Secured Sums**”.

  @ Security and redemption
  1. **Security.** Subject to the consent endorsed below, and as security for the Secured Sums, the Mortgagor as **BENEFICIAL OWNER** {{#if method=subdemise}}**SUB-DEMISES** the Property to the Mortgagee, **TO HOLD** for the unexpired residue of the term of the right of occupancy less its last day{{/if}}{{#if method=assignment}}**ASSIGNS** the Property to the Mortgagee, **TO HOLD** for the unexpired residue of the term of the right of occupancy{{/if}}{{#if method=charge}}**CHARGES** the Property to the Mortgagee **BY WAY OF LEGAL MORTGAGE**{{/if}}.
  {{#if method=subdemise}}
  1. **Reversion.** The Mortgagor holds the reversion on trust for the Mortgagee, subject to the right of redemption, and by way of security irrevocably appoints the Mortgagee as attorney to assign it on any sale under this Deed.
  {{/if}}
  1. **Redemption.** When the Secured Sums have been paid, the Mortgagee shall, at the Mortgagor’s request and cost, release the Property from this security and return the title documents.

  @ Mortgagor’s covenants
  1. **The Mortgagor covenants:**
  a. to deposit the original title documents with the Mortgagee;
  a. to keep the buildings in good repair, and insured for their full value with the Mortgagee’s interest noted on the policy;
  a. to pay all rents and outgoings, and observe the conditions of the right of occupancy;
  a. not to sell, lease, charge or part with possession of the Property without the Mortgagee’s written consent; and
  a. to do everything needed to obtain consent to this Deed and to stamp and register it.

  @ Enforcement
  1. **Default.** The Secured Sums become payable at once if the Mortgagor:
  a. fails to repay the Loan when it is due;
  a. is two months in arrears with any interest;
  a. fails to remedy another breach within 30 days after written notice of it; or
  a. becomes bankrupt or goes into liquidation.
  1. **Remedies.** If the Secured Sums remain unpaid three months after a written demand made once they are payable, the Mortgagee may, in addition to its other remedies, take possession, appoint a receiver as the Mortgagor’s agent, or sell the Property in good faith by auction or private treaty.
  1. **Proceeds.** The proceeds shall be applied first to any prior encumbrance, then to the costs of enforcement, then to the Secured Sums. Any surplus shall be paid to the person entitled to it.
  1. **Notices and governing law.** A notice must be in writing and delivered to the party’s address above. The law in force in {{state}} governs this Deed.
  {{> further-clauses}}
  {{> testimonium document=Deed}}
  {{> property-schedule}}
  {{> deed-execution key=mortgagor role=Mortgagor}}
  {{> deed-execution key=mortgagee role=Mortgagee}}
  {{> consent}}
  {{> franking}}
