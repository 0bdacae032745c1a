title: Deed of Assignment
category: Property
summary: Transfers a right of occupancy to a buyer.
sources:
  - land-use-act-1978/s-22
  - land-use-act-1978/s-26
  - cama-2020/s-102
  - rpc-2023/r-10
  - land-use-act-1978/s-21
guidance:
  - A statutory right of occupancy cannot be assigned without the Governor’s consent. A customary one generally needs the local government’s approval. This deed takes effect only when consent is given.
  - Search the title first. Afterwards, have the deed stamped and registered under the law of the State where the land lies.
  - The library does not hold the States’ conveyancing and land registration laws. The wording follows common practice.
fields:
  price:
    label: Price
    type: money
    example: 45,000,000
  hasAcknowledgement:
    label: The assignor keeps title documents that cover other land
    type: toggle
    isRequired: false
  state:
    label: State where the land lies
    type: text
    example: Lagos State
body: |
  {{> commencement title="Deed of Assignment" name="DEED OF ASSIGNMENT"}}
  {{> party key=assignor role=Assignor kind=individual name="Folake Ọ̀ṣunlana" address="2 Specimen Close, Surulere, Lagos"}} of the one part;
  ## And
  {{> party key=assignee role=Assignee kind=company name="Harbour Foods Limited" address="3 Depot Road, Idu, Abuja"}} of the other part.

  @ Recitals
  ## Recitals
  {{> root-of-title role=Assignor}}
  1. The Assignor has agreed to assign the whole unexpired residue of that interest to the Assignee, free from encumbrances, subject to the consent required by the Land Use Act.

  @ Testatum
  ## Now this deed witnesses as follows
  %

  @ Consideration, receipt and grant
  1. In consideration of {{price}} paid by the Assignee to the Assignor, the receipt of which the Assignor acknowledges, the Assignor as **BENEFICIAL OWNER ASSIGNS** to the Assignee all the Assignor’s right, title and interest in the Property.

  @ Habendum
  1. The Assignee is **TO HOLD** the Property for the whole unexpired residue of the term of the right of occupancy, free from encumbrances but subject to the rents and conditions on which it was granted.
  1. This assignment is subject to the consent endorsed below, and no interest passes until that consent is given.

  @ Covenants
  1. The Assignor covenants that:
  a. the Assignor has full power to assign the Property, and has not sold, charged or otherwise encumbered it;
  a. the right of occupancy is valid and subsisting, and its rents have been paid and its conditions observed to this date;
  a. the Assignee shall have vacant possession and quiet enjoyment of the Property;
  a. the Assignor will sign every document and do everything reasonably needed to obtain consent and perfect the Assignee’s title; and
  a. the Assignor will indemnify the Assignee against loss caused by any defect in the Assignor’s title.
  1. The Assignee covenants to pay the rents and observe the conditions of the right of occupancy from now on, and to indemnify the Assignor against any failure to do so.
  {{#if hasAcknowledgement}}
  1. The Assignor acknowledges the Assignee’s right to the production and copies of the title documents that the Assignor retains, and undertakes to keep them safe.
  {{else}}
  1. The Assignor shall deliver the original title documents to the Assignee on the execution of this Deed.
  {{/if}}

  @ Governing law
  1. The law in force in {{state}} governs this Deed.
  {{> further-clauses}}
  {{> testimonium document=Deed}}
  {{> property-schedule}}
  {{> deed-execution key=assignor role=Assignor}}
  {{> deed-execution key=assignee role=Assignee}}
  {{> consent}}
  {{> franking}}
