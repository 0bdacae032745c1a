title: Power of Attorney
category: Property
summary: Authorises another person to act for the donor.
sources:
  - evidence-act-2011/s-150
  - cama-2020/s-102
  - land-use-act-1978/s-22
guidance:
  - A power of attorney delegates authority. It does not itself transfer land.
  - Powers are read strictly, so list each one. A power that concerns land may need to be registered.
  - If it is executed before a notary public, judge, magistrate or Nigerian consul and authenticated, a court presumes its due execution.
  - The library does not hold the States’ conveyancing laws, which govern when a power is irrevocable.
fields:
  donor:
    label: Donor
    type: text
    example: Folake Ọ̀ṣunlana
  donorKind:
    label: The Donor is
    type: choice
    choices:
      - value: individual
        label: An individual
      - value: company
        label: A company
    defaultValue: individual
    example: individual
  donorAddress:
    label: Donor’s address
    type: text
    example: 2 Specimen Close, Surulere, Lagos
  donee:
    label: Attorney
    type: text
    example: Chidi Nwosu
  doneeAddress:
    label: Attorney’s address
    type: text
    example: 40 Model Way, Ikorodu, Lagos
  powers:
    label: Powers
    type: list
    itemLabel: Power
    example:
      - To manage and let the Donor’s property at 18 Sample Road, Yaba, Lagos, and to collect and give receipts for the rents.
      - To serve notices on tenants, and to bring or defend proceedings about that property in the Donor’s name.
  duration:
    label: The power lasts
    type: choice
    choices:
      - value: revocable
        label: Until revoked
      - value: fixed
        label: Irrevocable for a fixed period
      - value: value
        label: Irrevocable, given for value
    example: revocable
  months:
    label: Period, in months
    type: number
    hint: State law may limit this period.
    example: "12"
  consideration:
    label: Consideration
    type: money
  date:
    label: Date of the document
    type: date
    isRequired: false
    example: 2027-03-05
  isNotarised:
    label: Add a notary’s authentication
    type: toggle
    isRequired: false
body: |
  # Power of Attorney

  @ Commencement and appointment
  **BY THIS POWER OF ATTORNEY**, made as a deed this {{date|long}}, **{{donor}}**{{#if donorKind=company}}, a company incorporated in Nigeria with its registered office at{{else}} of{{/if}} {{donorAddress}} (the “**Donor**”) **APPOINTS {{donee}}** of {{doneeAddress}} (the “**Attorney**”) to be the Donor’s true and lawful attorney, in the Donor’s name and on the Donor’s behalf to do all or any of the following:

  @ Powers
  {{#each powers}}
  1. {{item}}
  {{/each}}
  1. To sign and deliver any document, and do any other lawful thing, that is reasonably incidental to those powers.

  @ Ratification
  The Donor undertakes to ratify whatever the Attorney lawfully does under this Power. The Attorney shall keep proper accounts, and shall not delegate this Power without the Donor’s written consent.

  @ Duration
  {{#if duration=revocable}}
  This Power continues until the Donor revokes it by deed and gives the Attorney notice of the revocation.
  {{/if}}
  {{#if duration=fixed}}
  This Power is irrevocable for {{months}} {{months|count:month/months}} from its date, and continues afterwards until it is revoked.
  {{/if}}
  {{#if duration=value}}
  This Power is given in consideration of {{consideration}}, the receipt of which the Donor acknowledges, and is irrevocable for as long as the Attorney’s interest subsists.
  {{/if}}

  @ Testimonium
  **IN WITNESS OF WHICH** the Donor has executed this Deed on the date first written above.
  {{> deed-execution key=donor role=Donor}}
  {{#if isNotarised}}
  || Executed before me and authenticated at ____________________
  + this ______ day of ______________, 20____
  +
  +
  + ______________________________
  + Notary Public
  {{/if}}
  {{> franking}}
