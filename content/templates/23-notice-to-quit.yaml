title: Notice to Quit
category: Property
summary: Ends a periodic tenancy.
sources:
  - lagos-tenancy-law-2011/s-13
  - lagos-tenancy-law-2011/s-16
  - lagos-tenancy-law-2011/s-18
  - lagos-tenancy-law-2011/s-19
  - lagos-tenancy-law-2011/s-1
  - lagos-tenancy-law-2011/s-47
guidance:
  - Give the notice that the tenancy agreement requires. If it is silent, the Lagos Law requires a week for a tenant at will, a month for a monthly tenant, three months for a quarterly or half-yearly tenant, and six months for a yearly tenant.
  - Coram does not check the length of your notice. Count it from the day of service. Under the Lagos Law, a notice to a quarterly, half-yearly or yearly tenant may end on or after the day the tenancy expires. Elsewhere it may have to end with a period of the tenancy.
  - Under the Lagos Law, a fixed term that has expired needs no notice to quit. Serve the seven days’ notice of the owner’s intention instead.
  - The library’s copy of the Lagos Law lacks its forms, so compare this with Forms TL2 and TL3. Other States, the FCT and the exempt parts of Lagos have their own laws, which the library does not hold.
  - Obtain the landlord’s written authority before you sign.
fields:
  tenancyKind:
    label: Kind of tenancy
    type: choice
    choices:
      - value: yearly
        label: Yearly
        terms:
          words: yearly tenant
      - value: half
        label: Half-yearly
        terms:
          words: half-yearly tenant
      - value: quarterly
        label: Quarterly
        terms:
          words: quarterly tenant
      - value: monthly
        label: Monthly
        terms:
          words: monthly tenant
      - value: weekly
        label: Weekly
        terms:
          words: weekly tenant
      - value: will
        label: At will
        terms:
          words: tenant at will
    example: yearly
  landlord:
    label: Landlord
    type: text
    group: Parties and premises
    example: Folake Ọ̀ṣunlana
  quitDate:
    label: Date to give up possession
    type: date
    example: 2027-09-30
  arrears:
    label: Arrears of rent
    type: money
    isRequired: false
body: |
  # Notice to Quit
  {{> tenancy-notice-heading}}

  @ Notice
  I, **{{counselName}}**, as legal practitioner and agent for **{{landlord}}**, your landlord, and on your landlord’s behalf, **GIVE YOU NOTICE** to quit and deliver up possession of {{premises}}, with its appurtenances, which you hold of your landlord as a {{tenancyKind.words}}, on **{{quitDate}}**.
  {{#if arrears}}
  You owe {{arrears}} as arrears of rent, which you are required to pay. Accepting it will not waive this notice or create a new tenancy.
  {{/if}}
  If you do not give up possession on that date, your landlord will take the steps that the law allows to recover the premises, with mesne profits and costs.
  {{> tenancy-law}}
  {{> dating}}
  {{> signature capacity="Solicitor and agent to the Landlord"}}
  {{> record-of-service}}
