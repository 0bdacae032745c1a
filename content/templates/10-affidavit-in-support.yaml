title: Affidavit in Support
category: Civil litigation
summary: Swears to the facts behind a motion or an originating summons.
sources:
  - evidence-act-2011/s-115
  - evidence-act-2011/s-117
  - evidence-act-2011/s-119
  - oaths-act/s-13
  - fct-high-court-2025/o-30-r-1
  - lagos-high-court-2019/o-43-r-1
  - federal-high-court-2019/o-26-r-3
guidance:
  - An affidavit holds facts only. It may not contain an objection, a prayer, legal argument or a conclusion.
  - For anything the deponent was told, name the informant and give the time, place and circumstances.
  - The jurat is left blank for the Commissioner for Oaths.
fields:
  supportedProcess:
    label: In support of
    type: choice
    choices:
      - value: notice
        label: Motion on Notice
      - value: parte
        label: Motion Ex Parte
      - value: summons
        label: Originating Summons
      - value: objection
        label: Notice of Preliminary Objection
    example: notice
  facts:
    example:
      - The 1st Defendant holds 100 bags of rice that I delivered on 02/02/2026, and has not paid for them.
      - On 01/03/2027 I saw the bags being loaded on to a lorry at the 1st Defendant’s warehouse.
  exhibits:
    example:
      - The waybill dated 02/02/2026
body: |
  {{> caption roles=supporting}}

  @ Title
  # Affidavit in Support of {{supportedProcess}}
  {{> deponent}}
  {{> source-of-knowledge}}
  1. This affidavit is filed on behalf of the {{> client}}, in support of the {{supportedProcess}}.
  {{> facts}}
  {{> exhibits}}
  {{> court-jurat}}
