title: Counter-Affidavit
category: Civil litigation
summary: Disputes the facts in the other side’s affidavit.
sources:
  - evidence-act-2011/s-115
  - evidence-act-2011/s-117
  - evidence-act-2011/s-119
  - fct-high-court-2025/o-30-r-1
  - lagos-high-court-2019/o-43-r-1
  - federal-high-court-2019/o-26-r-4
guidance:
  - In the FCT, Lagos and the Federal High Court, file it with a written address within 7 days of being served with the motion.
  - Answer each material paragraph with facts. What you leave unanswered may be taken as admitted.
fields:
  side:
    example: second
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
  opposedProcess:
    label: Process opposed
    type: text
    example: Motion on Notice
  opposedDeponent:
    label: Who swore the other affidavit
    type: text
    example: Adaeze Okonkwo
  opposedDate:
    label: Date it was sworn
    type: date
    example: 2027-03-05
  admitted:
    label: Paragraphs admitted
    type: text
    isRequired: false
    example: "1"
  denied:
    label: Paragraphs denied
    type: text
    example: 2 and 3
  facts:
    example:
      - Only 60 bags were delivered, and the 1st Defendant rejected them on 03/02/2026.
      - The bags loaded on 01/03/2027 came from another supplier.
  exhibits:
    example:
      - The letter of rejection dated 03/02/2026
body: |
  {{> caption roles=respondent}}

  @ Title
  # Counter-Affidavit of the {{> client}} to the {{opposedProcess}}
  {{> deponent}}
  {{> source-of-knowledge}}

  @ Admissions and denials
  1. I have read, or had read to me, the affidavit of {{opposedDeponent}} sworn on {{opposedDate}} in support of the {{opposedProcess}}.
  {{#if admitted}}
  1. I admit the following paragraphs of that affidavit: {{admitted}}.
  {{/if}}
  1. The following paragraphs of that affidavit are not true, and I deny them: {{denied}}. The true facts are set out below.
  {{> facts}}
  {{> exhibits}}
  {{> court-jurat}}
