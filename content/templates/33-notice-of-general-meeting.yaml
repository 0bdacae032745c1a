title: Notice of General Meeting
category: Corporate and commercial
summary: Calls an annual or extraordinary meeting (AGM or EGM), with a proxy form.
sources:
  - cama-2020/s-241
  - cama-2020/s-242
  - cama-2020/s-238
  - cama-2020/s-243
  - cama-2020/s-254
  - cama-2020/s-258
  - cama-2020/s-246
guidance:
  - Give 21 days’ notice, unless the members agree to less as the Act allows.
  - Set out the full terms of any special resolution. Business of which no notice is given cannot be transacted.
  - Send it to every member, director and auditor and to the secretary, and for a public company to the Commission.
  - A public company must also advertise the notice in at least two daily newspapers, at least 21 days before the meeting.
fields:
  kind:
    label: Kind of meeting
    type: choice
    choices:
      - value: annual
        label: Annual General Meeting
      - value: extraordinary
        label: Extraordinary General Meeting
    example: annual
  venue:
    label: Venue
    type: text
    example: 3 Depot Road, Idu, Abuja
  meetingDate:
    label: Date of the meeting
    type: date
    example: 2027-04-09
  meetingTime:
    label: Time
    type: text
    example: 11.00 a.m.
  ordinaryBusiness:
    label: Ordinary business
    type: list
    itemLabel: Item of ordinary business
    example:
      - To receive the financial statements for the year ended 31/12/2026, with the reports of the directors and auditors.
      - To elect directors in place of those retiring.
      - To fix the remuneration of the auditors.
      - To disclose the remuneration of the managers.
  annualSpecialBusiness:
    label: Special business
    type: list
    itemLabel: Resolution
    itemFields:
      - key: kind
        label: Kind of resolution
        type: choice
        choices:
          - value: ordinary
            label: Ordinary resolution
            terms:
              words: an ordinary resolution
          - value: special
            label: Special resolution
            terms:
              words: a special resolution
      - key: terms
        label: Full terms
        type: multiline
    isRequired: false
    example:
      - kind: special
        terms: That the name of the Company be changed to Harbour Foods and Logistics Limited.
  specialBusiness:
    label: Special business
    type: list
    itemLabel: Resolution
    itemFields:
      - key: kind
        label: Kind of resolution
        type: choice
        choices:
          - value: ordinary
            label: Ordinary resolution
            terms:
              words: an ordinary resolution
          - value: special
            label: Special resolution
            terms:
              words: a special resolution
      - key: terms
        label: Full terms
        type: multiline
    example:
      - kind: special
        terms: That the name of the Company be changed to Harbour Foods and Logistics Limited.
  secretary:
    label: Secretary or director who signs
    type: text
    example: Hauwa Lawal
  signatoryOffice:
    label: Office held
    type: text
    defaultValue: Company Secretary
body: |
  {{> company-heading}}

  @ Notice
  # Notice of {{kind}}
  **NOTICE IS GIVEN** that {{#if kind=annual}}the{{else}}an{{/if}} {{kind}} of {{company}} (the “**Company**”) will be held at {{venue}} on {{meetingDate}} at {{meetingTime}}, to transact the following business:

  @ Business
  {{#if kind=annual}}
  ## Ordinary business
  {{#each ordinaryBusiness}}
  1. {{item}}
  {{/each}}
  {{> special-business key=annualSpecialBusiness}}
  {{else}}
  {{> special-business key=specialBusiness}}
  {{/if}}

  @ Proxy statement
  ## Proxies
  A member entitled to attend and vote is entitled to appoint a proxy to attend, speak and vote instead of that member. **A proxy need not be a member of the Company.** A proxy form is attached. To be valid, it must be deposited at the registered office at least 48 hours before the meeting.
  {{> dating}}

  @ Signature
  >> **BY ORDER OF THE BOARD**
  +
  +
  + ______________________________
  + **{{secretary}}**
  + {{signatoryOffice}}
  ---

  @ Proxy form
  ^^ {{company}}
  # Proxy Form
  | I/We, ________________________________________,
  + of __________________________________________,
  + being a member of {{company}}, appoint
  + ____________________________________________,
  + of __________________________________________,
  + or failing that person the chairman of the meeting, as my/our proxy to attend, speak and vote for me/us at the {{kind}} to be held on {{meetingDate}}, and at any adjournment of it.
  The proxy is to vote as marked below. Where nothing is marked, the proxy may vote or abstain as the proxy thinks fit.
  {{#if kind=annual}}
  {{#each ordinaryBusiness}}
  1. {{item}}
  + For [    ]   Against [    ]   Abstain [    ]
  {{/each}}
  {{> proxy-votes key=annualSpecialBusiness}}
  {{else}}
  {{> proxy-votes key=specialBusiness}}
  {{/if}}
  Dated this ______ day of ______________, 20____.
  || ______________________________
  + Signature of the member, or of an authorised officer of a corporate member
