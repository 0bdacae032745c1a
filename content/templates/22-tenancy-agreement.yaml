title: Tenancy Agreement
category: Property
summary: Lets a home or business premises for a short term.
sources:
  - lagos-tenancy-law-2011/s-1
  - lagos-tenancy-law-2011/s-4
  - lagos-tenancy-law-2011/s-5
  - lagos-tenancy-law-2011/s-7
  - lagos-tenancy-law-2011/s-8
  - lagos-tenancy-law-2011/s-10
  - lagos-tenancy-law-2011/s-12
  - lagos-tenancy-law-2011/s-13
guidance:
  - The covenants follow the Lagos State Tenancy Law, which does not apply in Apapa, Ikeja GRA, Ikoyi or Victoria Island. Elsewhere, check the local law, which the library does not hold.
  - Where that Law applies, it is unlawful to demand or offer, and an offence to receive or pay, more than one year’s rent in advance, or more than six months’ for a sitting monthly tenant.
  - For a longer term, use the Deed of Lease.
fields:
  premises:
    label: Premises
    type: multiline
    example: the two-bedroom flat known as Flat 3, 18 Sample Road, Yaba, Lagos
  termMonths:
    label: Term, in months
    type: number
    example: "12"
  startDate:
    label: First day of the term
    type: date
    example: 2027-04-01
  rent:
    label: Rent
    type: money
    example: 1,500,000
  rentPeriod:
    label: The rent is
    type: choice
    choices:
      - value: year
        label: Yearly
        terms:
          word: year
      - value: quarter
        label: Quarterly
        terms:
          word: quarter
      - value: month
        label: Monthly
        terms:
          word: month
    example: year
  rentPaid:
    label: Rent already paid
    type: money
    isRequired: false
    example: 1,500,000
  deposit:
    label: Security deposit
    type: money
    isRequired: false
    example: 150,000
  serviceCharge:
    label: Yearly service charge
    type: money
    isRequired: false
  use:
    label: Permitted use
    type: text
    defaultValue: a private residence
  hasRenewal:
    label: The tenant may ask to renew
    type: toggle
    isRequired: false
    example: yes
  noticePeriod:
    label: Notice to end any continuing tenancy
    type: text
    example: three months
  state:
    label: State whose law governs
    type: text
    example: Lagos State
body: |
  {{> commencement title="Tenancy Agreement" name="TENANCY AGREEMENT"}}
  {{> party key=landlord role=Landlord kind=individual name="Folake Ọ̀ṣunlana" address="2 Specimen Close, Surulere, Lagos"}} of the one part;
  ## And
  {{> party key=tenant role=Tenant kind=individual name="Chidi Nwosu" address="40 Model Way, Ikorodu, Lagos"}} of the other part.

  @ Letting and rent
  ## It is agreed as follows
  1. **Letting.** The Landlord lets and the Tenant takes {{premises}} (the “**Premises**”), with its fixtures and fittings and the use of the common parts, for a fixed term of {{termMonths}} {{termMonths|count:month/months}} beginning on {{startDate}}.
  1. **Rent.** The rent is {{rent}} a {{rentPeriod.word}}, payable in advance on the first day of each {{rentPeriod.word}} of the term.{{#if rentPaid}} The Landlord acknowledges receipt of {{rentPaid}} as rent.{{/if}}
  {{#if deposit}}
  1. **Deposit.** The Tenant shall pay {{deposit}} as security against damage to the Premises. The Landlord shall repay it within 30 days after the Tenant gives up possession, less the proven cost of making good any damage beyond fair wear and tear.
  {{/if}}
  {{#if serviceCharge}}
  1. **Service charge.** The Tenant shall pay {{serviceCharge}} a year for services and the upkeep of the common parts.
  {{/if}}

  @ Tenant’s covenants
  1. **The Tenant shall:**
  a. pay the rent when it is due;
  a. pay for the electricity, water and waste disposal used at the Premises, and all rates and charges that the law does not place on the Landlord;
  a. keep the interior of the Premises in good and tenantable repair, fair wear and tear excepted;
  a. use the Premises only as {{use}}, and not cause a nuisance or use them for anything unlawful;
  a. allow the Landlord, after written notice and at reasonable hours in the daytime, to enter to inspect and repair;
  a. not alter or add to the Premises without the Landlord’s written consent;
  a. not assign, sublet or part with possession of any part of the Premises without the Landlord’s written consent;
  a. tell the Landlord promptly of any structural or substantial damage; and
  a. give up the Premises, with all keys, in that state of repair when the tenancy ends.

  @ Landlord’s covenants
  1. **The Landlord shall:**
  a. allow the Tenant quiet and peaceable enjoyment of the Premises;
  a. issue a receipt for each payment of rent, and a separate receipt for any deposit or service charge, with a written account of its use at least every six months;
  a. pay the rates and charges that the law places on the owner;
  a. keep the structure, roof, exterior and common parts in repair, and the building insured against loss or damage; and
  a. not seize the Tenant’s property, or cut off or restrict any common facility or service.

  @ Renewal and termination
  {{#if hasRenewal}}
  1. **Renewal.** If the Tenant has kept this Agreement and asks in writing before the last quarter of the term, the Landlord shall offer a further term of the same length, at the open market rent and otherwise on the same terms, without this clause.
  {{/if}}
  1. **Breach.** If rent is unpaid for 21 days after it is due, or the Tenant fails to remedy another breach within 21 days after written notice of it, the Landlord may end the tenancy and recover possession by due process of law.
  1. **End of the term.** The tenancy ends when the term expires, without notice to quit. If it continues afterwards with the Landlord’s consent, either party may end it by written notice of {{noticePeriod}}.
  1. **Notices.** A notice must be in writing, and may be served on the Tenant at the Premises and on the Landlord at the address above.
  1. **Governing law.** The law in force in {{state}} governs this Agreement.
  {{> further-clauses}}
  {{> testimonium document=Agreement}}
  {{> agreement-execution key=landlord role=Landlord}}
  {{> agreement-execution key=tenant role=Tenant}}
  {{> franking}}
