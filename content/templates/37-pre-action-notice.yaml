title: Pre-action Notice
category: Letters and general
summary: The notice of intention to sue that a statute requires.
sources:
  - nigerian-ports-authority-act-1999/s-92
  - public-officers-protection-act-1916/s-2
guidance:
  - The period, contents and manner of service come from the statute that governs the body you intend to sue. The Nigerian Ports Authority Act is linked as an example.
  - Watch the limitation period while the notice runs. For acts of public officers it can be as short as three months.
fields:
  recipient:
    example: |-
      The Managing Director,
      Nigerian Ports Authority,
      Marina, Lagos
  provision:
    label: Provision that requires the notice
    type: text
    example: section 92(1) of the Nigerian Ports Authority Act
  client:
    label: Intending claimant
    type: text
    example: Adaeze Okonkwo
  clientAddress:
    label: Claimant’s place of abode
    type: text
    example: 7 Model Street, Gwarinpa, Abuja
  defendant:
    label: Intended defendant
    type: text
    example: the Nigerian Ports Authority
  noticePeriod:
    label: Period of notice
    type: text
    example: one month
  cause:
    label: Cause of action
    type: multiline
    example: Negligent damage to goods in the Authority’s custody.
  particulars:
    label: Particulars of the claim
    type: list
    itemLabel: Particular
    example:
      - On 15/02/2027 the Authority’s crane dropped our client’s container, destroying the goods in it.
  reliefs:
    label: Reliefs
    type: list
    itemLabel: Relief
    example:
      - The sum of ₦9,000,000.00, being the value of the goods.
      - Interest and costs.
body: |
  {{> letterhead}}

  @ Notice
  ## Notice of intention to commence legal proceedings under {{provision}}
  We are solicitors and agents to **{{client}}** (“our client”). **TAKE NOTICE** that, once {{noticePeriod}} has passed after the service of this notice, our client intends to commence proceedings against {{defendant}}.
  1. **Name and place of abode of the intending claimant:** {{client}}, of {{clientAddress}}.

  @ Cause of action and particulars
  1. **Cause of action:** {{cause}}
  1. **Particulars of the claim:**
  {{#each particulars}}
  a. {{item}}
  {{/each}}

  @ Relief
  1. **Relief claimed:**
  {{#each reliefs}}
  a. {{item}}
  {{/each}}
  If the claim is met within that period, no proceedings will be necessary. Please acknowledge receipt on the copy of this notice.
  {{> letter-closing}}
