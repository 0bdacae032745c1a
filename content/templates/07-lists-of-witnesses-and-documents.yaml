title: Lists of Witnesses and Documents
category: Civil litigation
summary: The two lists that are filed with a pleading.
sources:
  - fct-high-court-2025/o-2-r-2
  - fct-high-court-2025/o-17-r-1
  - lagos-high-court-2019/o-5-r-1
  - lagos-high-court-2019/o-19-r-1
  - federal-high-court-2019/o-3-r-3
guidance:
  - Attach a copy of every document, and the written statement of every witness who is not on subpoena.
  - Each list starts on its own page, so that they can be filed separately.
  - The Federal High Court also requires a list of non-documentary exhibits.
fields:
  witnesses:
    label: Witnesses
    type: list
    itemLabel: Witness
    itemType: text
    example:
      - Adaeze Okonkwo
      - Sani Garba
  subpoenaedWitnesses:
    label: Witnesses on subpoena
    type: list
    itemLabel: Witness on subpoena
    itemType: text
    isRequired: false
  documents:
    label: Documents
    type: list
    itemLabel: Document
    itemType: text
    example:
      - Agreement dated 12/01/2026
      - Waybill dated 02/02/2026
      - Letter of demand dated 04/01/2027
body: |
  {{> caption roles=plain}}

  @ List of witnesses
  # List of Witnesses
  The following will be called at the trial on behalf of the {{> client}}:
  {{#each witnesses}}
  1. {{item}}
  {{/each}}
  {{#each subpoenaedWitnesses}}
  1. {{item}} (on subpoena)
  {{/each}}
  {{> closing party="{{> client}}"}}
  ---
  {{> caption roles=plain}}

  @ List of documents
  # List of Documents to be Relied on at the Trial
  The following will be relied on at the trial on behalf of the {{> client}}, and copies are attached:
  {{#each documents}}
  1. {{item}}
  {{/each}}
  {{> closing party="{{> client}}"}}
