title: Will
category: Family and succession
summary: Appoints executors and disposes of an estate.
sources:
  - fct-high-court-2025/o-59-r-2
  - fct-high-court-2025/o-59-r-3
  - lagos-high-court-2019/o-62-r-4
  - lagos-high-court-2019/o-62-r-5
  - lagos-high-court-2019/o-62-r-10
guidance:
  - The library holds the probate rules, but not the Wills Act or any State’s Wills Law. Check the one that applies, including any limit from customary or Islamic law and any provision for dependants.
  - The testator signs at the end, with two witnesses present together, who then sign. Neither a beneficiary nor a beneficiary’s spouse should witness.
  - A later marriage may revoke a will.
fields:
  testator:
    label: Testator’s full name
    type: text
    example: Folake Ọ̀ṣunlana
  testatorOccupation:
    label: Occupation
    type: text
    example: retired nurse
  testatorAddress:
    label: Address
    type: text
    example: 2 Specimen Close, Surulere, Lagos
  date:
    label: Date of the will
    type: date
    isRequired: false
    hint: Leave empty to write it in at signing.
    example: 2027-03-05
  executors:
    label: Executors
    type: list
    itemLabel: Executor
    itemFields:
      - key: name
        label: Name
        type: text
      - key: address
        label: Address
        type: text
    example:
      - name: Bisi Ọ̀ṣunlana
        address: 2 Specimen Close, Surulere, Lagos
      - name: Chidi Nwosu
        address: 40 Model Way, Ikorodu, Lagos
  guardian:
    label: Guardian of children under 18
    type: text
    isRequired: false
    hint: Give the name and address.
  gifts:
    label: Specific gifts
    type: list
    itemLabel: Gift
    itemFields:
      - key: gift
        label: What is given
        type: multiline
      - key: beneficiary
        label: To whom
        type: text
    isRequired: false
    example:
      - gift: my house at 18 Sample Road, Yaba, Lagos
        beneficiary: my daughter, Bisi Ọ̀ṣunlana
  legacies:
    label: Gifts of money
    type: list
    itemLabel: Gift of money
    itemFields:
      - key: amount
        label: Amount
        type: money
      - key: beneficiary
        label: To whom
        type: text
    isRequired: false
    example:
      - amount: 2,000,000
        beneficiary: my nephew, Kunle Adé
  residuaryBeneficiaries:
    label: Residuary beneficiaries
    type: list
    itemLabel: Residuary beneficiary
    itemType: text
    example:
      - Bisi Ọ̀ṣunlana
      - Dayọ̀ Ọ̀ṣunlana
  substitute:
    label: Who takes the residue if none survives
    type: text
    example: my grandchildren living at my death, in equal shares
  funeralWishes:
    label: Funeral wishes
    type: multiline
    isRequired: false
    hint: Completes “I wish …”.
  hasChargingClause:
    label: A professional executor may charge fees
    type: toggle
    isRequired: false
  isReadOver:
    label: The testator is illiterate or blind
    type: toggle
    isRequired: false
  reader:
    label: Person who reads it over
    type: text
  language:
    label: Language it is read in
    type: text
body: |
  # Last Will and Testament

  @ Commencement
  **THIS IS THE LAST WILL** of me, **{{testator}}**, {{testatorOccupation}}, of {{testatorAddress}}, made this {{date|long}}.

  @ Revocation
  1. I **REVOKE** all my earlier wills, codicils and testamentary dispositions.

  @ Executors and guardian
  1. I **APPOINT** the following to be the {{executors|count:executor and trustee/executors and trustees}} of this Will (my “**Trustees**”, which includes whoever holds that office for the time being):
  {{#each executors}}
  a. **{{name}}**, of {{address}}.
  {{/each}}
  {{#if guardian}}
  1. I **APPOINT** {{guardian}} to be the guardian of any child of mine who is under 18 at my death.
  {{/if}}
  1. I direct my Trustees to pay my debts and my funeral and testamentary expenses out of my estate.

  @ Gifts
  {{#each gifts}}
  1. I **GIVE** {{gift}} to {{beneficiary}} absolutely.
  {{/each}}
  {{#each legacies}}
  1. I **GIVE** {{amount}} to {{beneficiary}}.
  {{/each}}

  @ Residue
  1. I **GIVE** all the rest of my estate, of whatever kind and wherever it is, including any gift that fails, to {{residuaryBeneficiaries|count:/such of }}{{residuaryBeneficiaries}}{{residuaryBeneficiaries|count: absolutely/ as survive me, and if more than one in equal shares}}. If that gift fails altogether, I give the residue to {{substitute}}.

  @ Administration
  1. A person who does not survive me by 30 days shall be treated as having died before me.
  1. My Trustees may sell, let, invest and manage my estate as they think fit. They shall hold the share of a beneficiary who is under 18 on trust until that age, and may apply its income and capital for that beneficiary’s maintenance and education.
  {{#if hasChargingClause}}
  1. A Trustee who is engaged in a profession may charge the usual fees for work done for my estate.
  {{/if}}
  {{#if funeralWishes}}
  1. I wish {{funeralWishes}}.
  {{/if}}
  {{> further-clauses}}

  @ Testimonium
  **IN WITNESS OF WHICH** I have signed this Will on the date first written above.
  >> ______________________________
  + **{{testator}}**

  @ Attestation
  || **SIGNED** by the testator, **{{testator}}**, as the testator’s last Will, {{#if isReadOver}}after it had been read over and explained to the testator, who is illiterate or blind, in the {{language}} language by {{reader}}, when the testator appeared perfectly to understand and approve it, {{/if}}in the presence of us both, present at the same time, who at the testator’s request, in the testator’s presence and in the presence of each other have signed our names as witnesses.
  +
  + **First witness**
  {{> witness-details}}
  +
  + **Second witness**
  {{> witness-details}}
  {{> franking}}
