title: Motion Ex Parte
category: Civil litigation
summary: For substituted service or an interim injunction.
sources:
  - fct-high-court-2025/o-9-r-11
  - fct-high-court-2025/o-30-r-3
  - lagos-high-court-2019/o-9-r-5
  - lagos-high-court-2019/o-43-r-3
  - federal-high-court-2019/o-6-r-5
  - federal-high-court-2019/o-26-r-5
  - federal-high-court-2019/o-26-r-6
  - federal-high-court-2019/o-26-r-10
  - federal-high-court-2019/o-28-r-1
guidance:
  - File it with an affidavit and a written address, and disclose every material fact, including those against you.
  - In the FCT, Lagos and the Federal High Court, a motion on notice must be filed with an ex parte application for an injunction. The affidavit should show why the matter cannot wait for notice.
  - In the FCT and Lagos, an ex parte injunction abates after 7 days unless it is extended.
fields:
  purpose:
    label: The motion is for
    type: choice
    choices:
      - value: service
        label: Substituted service
      - value: injunction
        label: Interim injunction
    group: Application
    example: service
  processes:
    label: Processes to be served
    type: text
    defaultValue: the originating process and all other processes in this suit
  personServed:
    label: Person to be served
    type: text
    example: the 2nd Defendant
  serviceMode:
    label: Proposed means of service
    type: multiline
    hint: Completes “by …”.
    example: pasting them on the gate of his last known address, 9 Specimen Avenue, Jabi, Abuja
  restrainedParty:
    label: Party to be restrained
    type: text
    example: the 1st Defendant
  restrainedActs:
    label: Acts to be restrained
    type: multiline
    hint: Completes “from …”.
    example: selling or parting with the goods
  furtherPrayers:
    label: Further prayers
    type: list
    itemLabel: Further prayer
    isRequired: false
  grounds:
    example:
      - The bailiff has tried three times to serve the 2nd Defendant personally, without success.
      - The means proposed is likely to bring the processes to his notice.
body: |
  {{> caption roles=applicant}}
  # Motion Ex Parte
  {{> enabling-rule rule="{{#if purpose=service}}{{court.serviceRule}}{{/if}}{{#if purpose=injunction}}{{court.interimRule}}{{/if}}"}}
  {{> hearing-notice applicant="{{> client}}"}}

  @ Prayers
  {{#if purpose=service}}
  1. **AN ORDER** granting leave to the {{> client}} to serve {{processes}} on {{personServed}} by substituted means, namely by {{serviceMode}}.
  1. **AN ORDER** deeming service in that manner to be good and proper service.
  {{/if}}
  {{#if purpose=injunction}}
  1. **AN ORDER OF INTERIM INJUNCTION** restraining {{restrainedParty}}, whether acting personally or by servants, agents or privies, from {{restrainedActs}}, pending the hearing and determination of the motion on notice filed with this application.
  {{/if}}
  {{#each furtherPrayers}}
  1. {{item}}
  {{/each}}
  {{> omnibus-prayer}}
  {{> grounds subject=application}}
  {{#if purpose=injunction}}
  1. An undertaking as to damages is offered by the {{> client}}, should it turn out that the order ought not to have been made.
  {{/if}}
  {{> dating}}
  {{> signature capacity="Counsel to the {{> client}}"}}
