title: General Affidavit
category: Letters and general
summary: For a change of name, a lost item, a declaration of age or other facts.
sources:
  - oaths-act/s-13
  - oaths-act/s-8
  - evidence-act-2011/s-115
  - evidence-act-2011/s-117
  - evidence-act-2011/s-119
guidance:
  - The deponent signs before the Commissioner for Oaths. Many registries also ask for a passport photograph.
  - A declaration of age is best made by a parent or an older relative who knows of the birth.
fields:
  registry:
    label: Court where it is sworn
    type: text
    example: High Court of the Federal Capital Territory
  place:
    label: Place
    type: text
    example: Abuja
  purpose:
    label: Purpose
    type: choice
    choices:
      - value: name
        label: Change of name
        terms:
          title: Affidavit of Change of Name
      - value: loss
        label: Loss of a document or item
        terms:
          title: Affidavit of Loss
      - value: age
        label: Declaration of age
        terms:
          title: Affidavit of Declaration of Age
      - value: other
        label: Other facts
        terms:
          title: Affidavit
    example: name
  formerName:
    label: Former name
    type: text
    example: Adaeze Nnaji
  newName:
    label: New name
    type: text
    example: Adaeze Okonkwo
  changeReason:
    label: Reason for the change
    type: text
    hint: Completes “by reason of …”.
    example: my marriage on 12/12/2026
  lostItem:
    label: What was lost
    type: multiline
    hint: Include any number.
    example: my driver’s licence
  lossDate:
    label: Date of the loss
    type: date
  lossCircumstances:
    label: How it was lost
    type: multiline
  subject:
    label: Whose age is declared
    type: text
  relationship:
    label: The deponent is that person’s
    type: text
    example: mother
  birthDate:
    label: Date of birth
    type: date
  birthPlace:
    label: Place of birth
    type: text
  knowledgeSource:
    label: How the deponent knows
    type: multiline
    example: I was present at the birth.
  recordPosition:
    label: Why there is no certificate
    type: choice
    choices:
      - value: unregistered
        label: The birth was not registered
        terms:
          words: The birth was not registered at the time.
      - value: lost
        label: The certificate cannot be found
        terms:
          words: The birth certificate cannot be found, despite a careful search.
  facts:
    label: Facts
    type: list
    itemLabel: Paragraph
    hint: One fact a paragraph.
  furtherFacts:
    label: Further facts
    type: list
    itemLabel: Further paragraph
    isRequired: false
  intendedUse:
    label: Needed by
    type: text
    isRequired: false
    example: my bank and the general public
body: |
  @ Heading
  ^^ In the {{registry}}
  + Holden at {{place}}
  # {{purpose.title}}
  {{> deponent}}

  @ Facts
  1. I am the deponent, and the facts stated here are within my own knowledge.
  {{#if purpose=name}}
  1. I was formerly known as **{{formerName}}**.
  1. By reason of {{changeReason}}, I now wish to be known and addressed as **{{newName}}**.
  1. Both names refer to me, and all documents that bear my former name are mine.
  {{/if}}
  {{#if purpose=loss}}
  1. I am the lawful holder of {{lostItem}}.
  1. It was lost on or about {{lossDate}}. {{lossCircumstances}}
  1. I have searched carefully for it without success, and I have not sold, pledged or given it to anyone.
  1. If it is found, I will inform the issuing authority or other person concerned.
  {{/if}}
  {{#if purpose=age}}
  1. I am the {{relationship}} of **{{subject}}**.
  1. {{subject}} was born on **{{birthDate}}** at {{birthPlace}}. {{knowledgeSource}}
  1. {{recordPosition.words}}
  {{/if}}
  {{#if purpose=other}}
  {{#each facts}}
  1. {{item}}
  {{/each}}
  {{else}}
  {{#each furtherFacts}}
  1. {{item}}
  {{/each}}
  {{/if}}
  {{#if intendedUse}}
  1. This affidavit is made for the record, and for the information of {{intendedUse}}.
  {{/if}}
  {{> jurat registry="the Registry of the {{registry}}, {{place}}"}}
