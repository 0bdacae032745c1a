title: Motion for Stay of Execution
category: Appeals and enforcement
summary: Holds a judgment until the appeal is decided, with its affidavit.
sources:
  - fct-high-court-2025/o-55-r-1
  - fct-high-court-2025/o-55-r-2
  - lagos-high-court-2019/o-58-r-1
  - lagos-high-court-2019/o-58-r-2
  - federal-high-court-2019/o-32-r-1
  - federal-high-court-2019/o-32-r-3
  - court-of-appeal-act-1976/s-17
  - evidence-act-2011/s-115
guidance:
  - An appeal does not itself operate as a stay. This motion is for the court that gave the judgment.
  - In the FCT, apply for the record to be compiled within 14 days of filing the notice of appeal. In Lagos and the Federal High Court, it must be compiled within 90 days.
  - The affidavit must show special circumstances. File a written address with it.
fields:
  side:
    example: second
  serviceAddresses:
    example:
      - |-
        The Claimant, by her counsel,
        Musa Ibrahim, Esq.,
        4 Sample Close, Garki, Abuja
  deponent:
    example: Tunde Bello
  deponentSex:
    example: male
  deponentOccupation:
    example: company director
  deponentAddress:
    example: 9 Specimen Avenue, Jabi, Abuja
  deponentCapacity:
    example: the 2nd Defendant and the managing director of the 1st Defendant
  judgmentDate:
    label: Date of the judgment
    type: date
    example: 2027-02-19
  appealDate:
    label: Date the notice of appeal was filed
    type: date
    example: 2027-02-26
  grounds:
    example:
      - The notice of appeal raises substantial questions of law.
      - Execution would leave the Defendants unable to pursue the appeal, and would render it nugatory.
  facts:
    example:
      - The judgment sum exceeds the whole of the 1st Defendant’s working capital, which stood at ₦2,100,000.00 on 28/02/2027.
      - The Claimant told me on 22/02/2027 that she has closed her business and has no assets.
  security:
    label: Security offered
    type: multiline
    isRequired: false
    example: a bank guarantee for the judgment sum
body: |
  {{> caption roles=applicant}}
  # Motion on Notice for Stay of Execution
  {{> enabling-rule rule="{{court.stayRule}}"}}
  {{> hearing-notice applicant="{{> client}}"}}

  @ Prayers
  1. **AN ORDER** staying execution of the judgment of this Honourable Court delivered in this suit on {{judgmentDate}}, pending the hearing and determination of the appeal commenced by the notice of appeal filed on {{appealDate}}.
  {{> omnibus-prayer}}
  {{> grounds subject=application}}
  {{> closing party="{{> client}}"}}
  ---
  {{> caption roles=applicant}}
  # Affidavit in Support of Motion for Stay of Execution
  {{> deponent}}
  {{> source-of-knowledge}}

  @ Judgment and appeal
  1. This Honourable Court delivered judgment in this suit on {{judgmentDate}}. A copy is attached as **Exhibit A**.
  1. A notice of appeal against that judgment was filed on {{appealDate}}. A copy is attached as **Exhibit B**.
  {{> facts}}
  {{#if security}}
  1. The following security is offered while the appeal is pending: {{security}}.
  {{/if}}
  1. The appeal will be prosecuted diligently by the {{> client}}.
  {{> exhibits}}
  {{> court-jurat}}
