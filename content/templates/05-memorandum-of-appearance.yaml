title: Memorandum of Appearance
category: Civil litigation
summary: Enters a defendant’s appearance, conditional or not.
sources:
  - fct-high-court-2025/o-11-r-1
  - fct-high-court-2025/o-11-r-2
  - fct-high-court-forms-2025
  - lagos-high-court-2019/o-11-r-1
  - federal-high-court-2019/o-7-r-1
  - federal-high-court-2019/o-29-r-2
  - federal-high-court-2019/o-13-r-2
guidance:
  - It is due within 21 days of service in the FCT and 30 days in the Federal High Court. In Lagos, the originating process states the time.
  - The address for service must be within the jurisdiction. The FCT also requires the telephone number and email address of both counsel and the defendant.
  - A defendant who disputes the Federal High Court’s jurisdiction appears conditionally.
  - In the Federal High Court, file the statement of defence and its accompanying documents with it.
  - In Lagos, serve a sealed copy within 7 days. The library does not hold the Lagos forms, so compare this with Form 11 there.
fields:
  isConditional:
    label: The appearance is conditional
    type: toggle
    isRequired: false
  appearingName:
    label: Full name of the defendant appearing
    type: text
    example: Harbour Foods Limited
  suedAs:
    label: Sued as
    type: text
    hint: Add the name on the writ, if it differs.
    example: the 1st Defendant
  defendantPhone:
    label: Defendant’s telephone number
    type: text
    example: 0800 000 0001
  defendantEmail:
    label: Defendant’s email address
    type: text
    example: office@example.com
  serviceAddresses:
    example:
      - |-
        The Claimant, by her counsel,
        Musa Ibrahim, Esq.,
        4 Sample Close, Garki, Abuja
body: |
  {{> caption roles=plain}}

  @ Appearance
  # Memorandum of {{#if isConditional}}Conditional {{/if}}Appearance
  | To: The Registrar
  **PLEASE ENTER** {{#if isConditional}}a conditional{{else}}an{{/if}} appearance for **{{appearingName}}**, sued as {{suedAs}} in this action.
  {{#if isConditional}}
  This appearance is entered under protest, and without prejudice to the right to dispute the jurisdiction of the Court and to apply to set aside the originating process or its service.
  {{/if}}
  The address for service within the jurisdiction is that of the legal practitioner who signs below, whose place of business is {{counselAddress}}.
  {{#if court=fct}}
  The telephone number of {{appearingName}} is {{defendantPhone}}, and the email address is {{defendantEmail}}.
  {{/if}}
  {{> dating}}
  {{> signature capacity="Counsel to {{appearingName}}"}}
  {{> service}}
