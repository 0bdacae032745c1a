title: Written Address
category: Civil litigation
summary: Argues for or against an application, or closes a trial.
isLargePrint: true
sources:
  - fct-high-court-2025/o-39-r-2
  - fct-high-court-2025/o-39-r-3
  - lagos-high-court-2019/o-35-r-2
  - lagos-high-court-2019/o-35-r-3
  - federal-high-court-2019/o-22-r-5
  - federal-high-court-2019/o-22-r-6
guidance:
  - It is exported on A4 in Times New Roman, 14 points, with 1.5 spacing, as the FCT rules require.
  - In the FCT the limit is 30 pages, or 35 for a final address where there is a counterclaim. In Lagos it is 20, unless the court gives leave.
  - Give every authority its full citation, and attach a certified true copy of any unreported judgment.
fields:
  side:
    example: second
  serviceAddresses:
    example:
      - |-
        The Claimant, by her counsel,
        Musa Ibrahim, Esq.,
        4 Sample Close, Garki, Abuja
  stance:
    label: The address is
    type: choice
    choices:
      - value: support
        label: In support of an application
      - value: opposition
        label: In opposition to an application
      - value: final
        label: A final address
    example: support
  application:
    label: The application
    type: text
    example: Motion on Notice dated 05/03/2027
  introduction:
    label: What is claimed or sought
    type: multiline
    example: The application seeks an extension of time to file the Statement of Defence. It is supported by an affidavit of six paragraphs.
  addressFacts:
    example:
      - "The Defendants’ records were with their auditors until 26/02/2027. The defence was filed within a week of their return: see paragraphs 3 and 4 of the affidavit."
  issues:
    example:
      - issue: Whether the Defendants have shown good reason for an extension of time.
        argument: |-
          Order 50 Rule 4 of the Rules allows the Court to extend time before or after it has expired.
          The affidavit explains the whole of the delay, and the Claimant has not disputed it.
  summaryPoints:
    example:
      - The Court has power to extend time.
      - The delay is short and has been explained.
  prayer:
    label: The order you ask for
    type: multiline
    hint: Completes “We urge this Honourable Court to …”.
    example: grant the application as prayed
  authorities:
    example:
      - High Court of the Federal Capital Territory (Civil Procedure) Rules 2025, Order 50 Rule 4
body: |
  {{> caption roles=address}}

  @ Introduction
  # {{#if stance=final}}Final {{/if}}Written Address of the {{> client}}{{#if stance=support}} in Support of the {{application}}{{/if}}{{#if stance=opposition}} in Opposition to the {{application}}{{/if}}
  ## Introduction
  1. This address is filed on behalf of the {{> client}}. {{introduction}}
  {{> address-body prayer="{{prayer}}"}}
  {{> closing party="{{> client}}"}}
