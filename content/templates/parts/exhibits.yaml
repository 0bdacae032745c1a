fields:
  exhibits:
    label: Exhibits
    type: list
    itemLabel: Exhibit
    itemType: text
    isRequired: false
    hint: Describe each document. It is marked Exhibit 1, 2 and so on.
body: |
  @ Exhibits
  {{#if exhibits}}
  1. I attach {{exhibits|count:a true copy of the following document/true copies of the following documents}}:
  {{#each exhibits}}
  a. {{item}}, marked **Exhibit {{@number}}**.
  {{/each}}
  {{/if}}
