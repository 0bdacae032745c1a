title: Deed of Lease
category: Property
summary: A lease agreement for a term of years, with rent review and renewal.
sources:
  - land-use-act-1978/s-22
  - land-use-act-1978/s-23
  - land-use-act-1978/s-26
  - cama-2020/s-102
  - lagos-tenancy-law-2011/s-4
guidance:
  - A sublease of a statutory right of occupancy needs the Governor’s consent. Its term must end before the lessor’s own does.
  - Have the deed stamped and registered under the law of the State, and check any limit there on rent in advance.
  - The library does not hold the States’ conveyancing and land registration laws. The wording follows common practice.
fields:
  termYears:
    label: Term, in years
    type: number
    example: "10"
  startDate:
    label: First day of the term
    type: date
    example: 2027-04-01
  rent:
    label: Yearly rent
    type: money
    example: 6,000,000
  reviewYears:
    label: Years between rent reviews
    type: number
    isRequired: false
    hint: Leave empty for a fixed rent.
    example: "3"
  use:
    label: Permitted use
    type: text
    example: a warehouse and offices
  renewalYears:
    label: Further term on renewal, in years
    type: number
    isRequired: false
    hint: Leave empty for no option to renew.
    example: "5"
  state:
    label: State where the land lies
    type: text
    example: Lagos State
body: |
  {{> commencement title="Deed of Lease" name=LEASE}}
  {{> party key=lessor role=Lessor kind=individual name="Folake Ọ̀ṣunlana" address="2 Specimen Close, Surulere, Lagos"}} of the one part;
  ## And
  {{> party key=lessee role=Lessee kind=company name="Harbour Foods Limited" address="3 Depot Road, Idu, Abuja"}} of the other part.

  @ Recitals
  ## Recitals
  {{> root-of-title role=Lessor}}
  1. The Lessor has agreed to grant the Lessee a lease of the Property, subject to the consent required by the Land Use Act.

  @ Testatum
  ## Now this deed witnesses as follows
  %

  @ Demise, habendum and reddendum
  1. **Demise.** In consideration of the rent and the Lessee’s covenants, and subject to the consent endorsed below, the Lessor **DEMISES** the Property to the Lessee, **TO HOLD** for {{termYears}} {{termYears|count:year/years}} beginning on {{startDate}}, **PAYING** a yearly rent of {{rent}} in advance on that date and on each anniversary of it.
  {{#if reviewYears}}
  1. **Rent review.** At the end of each period of {{reviewYears}} {{reviewYears|count:year/years}} the rent shall be revised to the open market rent. If the parties have not agreed it within 60 days, it shall be fixed by an independent estate surveyor and valuer whom they appoint or, failing agreement, whom the President of the Nigerian Institution of Estate Surveyors and Valuers nominates. The old rent is payable in the meantime, and any difference is payable once the new rent is fixed.
  {{/if}}

  @ Lessee’s covenants
  1. **The Lessee covenants:**
  a. to pay the rent when it is due;
  a. to pay the rates and utility charges that fall on an occupier;
  a. to keep the interior and the fixtures in good repair, fair wear and tear excepted;
  a. to use the Property only as {{use}}, and to comply with planning and other laws;
  a. not to make structural alterations without the Lessor’s written consent;
  a. not to assign, sublet or part with possession without the Lessor’s written consent, which shall not be unreasonably withheld, and any consent that the law requires;
  a. to allow the Lessor to enter at reasonable times, on notice, to inspect and repair; and
  a. to yield up the Property in that state of repair when the term ends.

  @ Lessor’s covenants
  1. **The Lessor covenants:**
  a. that the Lessee, paying the rent and keeping these covenants, shall hold the Property peaceably without interruption by the Lessor or anyone claiming through the Lessor;
  a. to pay the ground rent and observe the conditions of the right of occupancy;
  a. to keep the structure, roof and exterior in repair; and
  a. to insure the buildings for their full reinstatement value, and to apply the insurance money in reinstating them.

  @ Provisos
  1. **Forfeiture.** If rent is unpaid for 30 days after it is due, whether formally demanded or not, or the Lessee fails to remedy another breach within 30 days after written notice of it, the Lessor may forfeit this Lease and re-enter by due process of law, without prejudice to any accrued right.
  1. **Abatement.** If the Property becomes unfit for use without the Lessee’s fault, a fair proportion of the rent is suspended until it is fit again.
  {{#if renewalYears}}
  1. **Option to renew.** If the Lessee has kept these covenants and asks in writing at least six months before the term ends, the Lessor shall, subject to any consent required, grant a further term of {{renewalYears}} {{renewalYears|count:year/years}} at the open market rent and otherwise on the same terms, without this option.
  {{/if}}
  1. **Notices and governing law.** A notice must be in writing and delivered to the party’s address above. The law in force in {{state}} governs this Lease.
  {{> further-clauses}}
  {{> testimonium document=Deed}}
  {{> property-schedule}}
  {{> deed-execution key=lessor role=Lessor}}
  {{> deed-execution key=lessee role=Lessee}}
  {{> consent}}
  {{> franking}}
