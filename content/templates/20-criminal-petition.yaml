title: Petition to the Police or EFCC
category: Criminal and fundamental rights
summary: Reports a suspected offence and asks for an investigation.
sources:
  - police-act-2020/s-4
  - efcc-act-2004/s-7
  - acja-2015/s-88
  - rpc-2023/r-10
guidance:
  - State only what your client can support. A petition is not a means of recovering a civil debt.
  - The EFCC investigates economic and financial crimes. Take any other complaint to the police.
fields:
  recipient:
    example: |-
      The Zonal Director,
      Economic and Financial Crimes Commission,
      Abuja
  agency:
    label: Petition to
    type: choice
    choices:
      - value: police
        label: The Nigeria Police Force
        terms:
          power: section 4 of the Police Act 2020
      - value: efcc
        label: The EFCC
        terms:
          power: section 7 of the Economic and Financial Crimes Commission (Establishment, etc.) Act 2004
    example: efcc
  suspect:
    label: Person complained against
    type: text
    example: Victor Sample
  allegation:
    label: Suspected offence
    type: text
    example: obtaining money by false pretence
  client:
    label: Client
    type: text
    example: Adaeze Okonkwo
  clientAddress:
    label: Client’s address
    type: text
    example: 7 Model Street, Gwarinpa, Abuja
  facts:
    label: Facts
    type: list
    itemLabel: Paragraph
    example:
      - On 10/11/2026 Mr Sample told our client that he owned Plot 40, Model Layout, Abuja, and offered to sell it to her.
      - She paid him ₦8,000,000.00 on 12/11/2026.
      - A search on 15/01/2027 showed that he has never held the plot.
  suspectDetails:
    label: Where the person may be found
    type: multiline
    isRequired: false
    example: 2 Instance Road, Lugbe, Abuja
  enclosures:
    example:
      - Evidence of the transfer
      - Search report
body: |
  {{> letterhead}}

  @ Complaint
  ## Petition against {{suspect}} for suspected {{allegation}}
  We are solicitors to **{{client}}**, of {{clientAddress}} (“our client”), on whose instructions we write. Our instructions are as follows:

  @ Facts
  {{#each facts}}
  1. {{item}}
  {{/each}}
  {{#if suspectDetails}}
  So far as our client knows, {{suspect}} may be found at {{suspectDetails}}.
  {{/if}}

  @ Request
  These facts give our client reasonable grounds to suspect {{allegation}}. We respectfully ask that, in exercise of your functions under {{agency.power}}, you investigate the matter, preserve the evidence and take such further action as the law allows.
  Our client is ready to make a statement, produce the original documents and assist the investigation.
  {{> letter-closing}}
