title: Motion on Notice
category: Civil litigation
summary: For extension of time, amendment, an injunction or any other order.
sources:
  - fct-high-court-2025/o-30-r-1
  - fct-high-court-2025/o-50-r-4
  - fct-high-court-2025/o-50-r-5
  - fct-high-court-2025/o-24-r-1
  - fct-high-court-2025/o-24-r-2
  - fct-high-court-2025/o-24-r-3
  - lagos-high-court-2019/o-43-r-1
  - lagos-high-court-2019/o-48-r-4
  - lagos-high-court-2019/o-26-r-1
  - lagos-high-court-2019/o-26-r-2
  - federal-high-court-2019/o-26-r-3
  - federal-high-court-2019/o-48-r-4
  - federal-high-court-2019/o-17-r-1
  - federal-high-court-2019/o-28-r-1
guidance:
  - File it with an affidavit and a written address. “Reuse a caption” carries the parties and the persons to be served across.
  - A late filing attracts a daily default fee. In the FCT, proof of payment goes with the application.
  - An application to amend exhibits the proposed amendment, with any new witness statement and document.
  - The rules limit how often a party may amend.
  - In Lagos, serve the motion within 5 days of filing it, or it may be struck out.
fields:
  side:
    example: second
  serviceAddresses:
    example:
      - |-
        The Claimant, by her counsel,
        Musa Ibrahim, Esq.,
        4 Sample Close, Garki, Abuja
  purpose:
    label: The motion is for
    type: choice
    choices:
      - value: extension
        label: Extension of time
      - value: amendment
        label: Amendment
      - value: injunction
        label: Interlocutory injunction
      - value: other
        label: Another order
    group: Application
    example: extension
  lateProcess:
    label: Process that is late
    type: text
    example: Statement of Defence
  isAlreadyFiled:
    label: It has been filed and served already
    type: toggle
    isRequired: false
    hint: Adds a deeming prayer.
    example: yes
  amendedProcess:
    label: Process to be amended
    type: text
    example: Statement of Claim
  amendmentExhibit:
    label: Exhibit that shows the amendment
    type: text
    example: Exhibit 1
  restrainedParty:
    label: Party to be restrained
    type: text
    example: the 1st Defendant
  restrainedActs:
    label: Acts to be restrained
    type: multiline
    hint: Completes “from …”.
    example: selling or parting with the goods
  prayers:
    label: Prayers
    type: list
    itemLabel: Prayer
    example:
      - AN ORDER relisting this suit.
  furtherPrayers:
    label: Further prayers
    type: list
    itemLabel: Further prayer
    isRequired: false
  grounds:
    example:
      - The time for filing the Statement of Defence has expired.
      - The delay arose because the records needed for the defence were with the 1st Defendant’s auditors.
      - The default fee has been paid, and the Claimant will suffer no prejudice.
body: |
  {{> caption roles=applicant}}
  # Motion on Notice
  {{> enabling-rule rule="{{#if purpose=extension}}{{court.extensionRule}}{{/if}}{{#if purpose=amendment}}{{court.amendmentRule}}{{/if}}{{#if purpose=injunction}}{{court.injunctionRule}}{{/if}}{{#if purpose=other}}{{court.motionRule}}{{/if}}"}}
  {{> hearing-notice applicant="{{> client}}"}}

  @ Prayers
  {{#if purpose=extension}}
  1. **AN ORDER** extending the time within which the {{> client}} may file and serve the {{lateProcess}} in this suit.
  {{#if isAlreadyFiled}}
  1. **AN ORDER** deeming the {{lateProcess}}, already filed and served, as properly filed and served, the appropriate fees having been paid.
  {{/if}}
  {{/if}}
  {{#if purpose=amendment}}
  1. **AN ORDER** granting leave to the {{> client}} to amend the {{amendedProcess}} in the manner shown in the proposed amended process, attached to the supporting affidavit as {{amendmentExhibit}}.
  {{#if isAlreadyFiled}}
  1. **AN ORDER** deeming the amended {{amendedProcess}}, already filed and served, as properly filed and served, the appropriate fees having been paid.
  {{/if}}
  {{/if}}
  {{#if purpose=injunction}}
  1. **AN ORDER OF INTERLOCUTORY INJUNCTION** restraining {{restrainedParty}}, whether acting personally or by servants, agents or privies, from {{restrainedActs}}, pending the hearing and determination of this suit.
  {{/if}}
  {{#if purpose=other}}
  {{#each prayers}}
  1. {{item}}
  {{/each}}
  {{else}}
  {{#each furtherPrayers}}
  1. {{item}}
  {{/each}}
  {{/if}}
  {{> omnibus-prayer}}
  {{> grounds subject=application}}
  {{#if purpose=injunction}}
  1. An undertaking as to damages is offered by the {{> client}}, should it turn out that the order ought not to have been made.
  {{/if}}
  {{> closing party="{{> client}}"}}
