title: Notice of Owner’s Intention to Recover Possession
category: Property
summary: The seven (7) days’ notice that comes before a claim for possession.
sources:
  - lagos-tenancy-law-2011/s-16
  - lagos-tenancy-law-2011/s-13
  - lagos-tenancy-law-2011/s-24
  - lagos-tenancy-law-2011/s-18
  - lagos-tenancy-law-2011/s-31
  - lagos-tenancy-law-2011/s-1
guidance:
  - Serve it only after the tenancy has ended. Under the Lagos Law, the date you name must be at least seven days after the notice, and Coram does not check this. Allow seven clear days from service.
  - The library’s copy of the Lagos Law lacks its forms, so compare this with Form TL4, or Form TL5 for a fixed term. Other States, the FCT and the exempt parts of Lagos have their own laws and forms, which the library does not hold.
fields:
  landlord:
    label: Owner
    type: text
    group: Parties and premises
    example: Folake Ọ̀ṣunlana
  ending:
    label: How the tenancy ended
    type: choice
    choices:
      - value: notice
        label: By notice to quit
      - value: expiry
        label: By expiry of a fixed term
    example: notice
  quitNoticeDate:
    label: Date of the notice to quit
    type: date
    example: 2027-03-05
  endDate:
    label: Date the tenancy ended
    type: date
    example: 2027-09-30
  applicationDate:
    label: Date you will apply to court
    type: date
    example: 2027-10-15
  courtName:
    label: Court
    type: text
    example: Magistrates’ Court of Lagos State, Yaba Magisterial District
  claimGrounds:
    label: Grounds and particulars
    type: list
    itemLabel: Ground
    example:
      - The tenancy has been determined, and you remain in possession without the owner’s consent.
  arrears:
    label: Arrears of rent
    type: money
    isRequired: false
  mesneProfits:
    label: Mesne profits for each month
    type: money
    isRequired: false
    example: 125,000
  date:
    example: 2027-10-04
body: |
  # Notice to Tenant of Owner’s Intention to Apply to Recover Possession
  {{> tenancy-notice-heading}}

  @ Notice
  I, **{{counselName}}**, as legal practitioner and agent for **{{landlord}}**, the owner, give you notice as follows:
  1. You held {{premises}} of the owner under a tenancy which {{#if ending=expiry}}expired by effluxion of time{{else}}was determined, by a notice to quit dated {{quitNoticeDate}},{{/if}} on {{endDate}}. You now hold over and detain the premises from the owner.
  1. **TAKE NOTICE** that unless you give up peaceable possession within **seven clear days** from the service of this notice, I shall on **{{applicationDate}}**, or as soon afterwards as the law allows, apply to the {{courtName}} for an order for possession against you.

  @ Grounds and particulars
  1. The grounds and particulars of the claim are:
  {{#each claimGrounds}}
  a. {{item}}
  {{/each}}
  {{#if arrears}}
  1. The owner will also claim {{arrears}} as arrears of rent.
  {{/if}}
  {{#if mesneProfits}}
  1. The owner will also claim mesne profits of {{mesneProfits}} a month, from the end of the tenancy until possession is given up.
  {{/if}}
  {{> tenancy-law}}
  {{> dating}}
  {{> signature capacity="Solicitor and agent to the Owner"}}
  {{> record-of-service}}
