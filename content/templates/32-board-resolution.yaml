title: Board Resolution
category: Corporate and commercial
summary: Records a decision of the directors, at a meeting or in writing.
sources:
  - cama-2020/s-289
  - cama-2020/s-266
guidance:
  - A written resolution must be signed by all the directors who are entitled to notice of a meeting.
  - Check the articles for the quorum, and whether the matter is one for the members instead.
fields:
  manner:
    label: Passed
    type: choice
    choices:
      - value: meeting
        label: At a meeting
      - value: written
        label: In writing, without a meeting
    example: meeting
  meetingDate:
    label: Date of the meeting
    type: date
    example: 2027-03-05
  venue:
    label: Venue
    type: text
    example: the registered office
  background:
    label: Background
    type: multiline
    isRequired: false
  resolutions:
    label: Resolutions
    type: list
    itemLabel: Resolution
    hint: Each completes “THAT …”.
    example:
      - the Company open a current account with Example Bank Plc.
      - any two directors be the signatories to that account.
  directors:
    label: Directors
    type: list
    itemLabel: Director
    itemType: text
    hint: Name every director.
    example:
      - Tunde Bello
      - Hauwa Lawal
  chairman:
    label: Director who signs
    type: text
    example: Tunde Bello
  secretary:
    label: Secretary or second director
    type: text
    example: Hauwa Lawal
body: |
  {{> company-heading}}

  @ Passing of the resolution
  # {{#if manner=written}}Written {{/if}}Resolution of the Board of Directors
  {{#if manner=written}}
  We, being all the directors of {{company}} (the “**Company**”) entitled to receive notice of a meeting of the directors, pass the following in writing under section 289(8) of the Companies and Allied Matters Act 2020.
  {{else}}
  The following was passed at a meeting of the Board of Directors of {{company}} (the “**Company**”), duly convened and held at {{venue}} on {{meetingDate}}, at which a quorum was present.
  {{/if}}

  @ Resolutions
  {{#if background}}
  {{background}}
  {{/if}}
  ## It is resolved
  {{#each resolutions}}
  1. **THAT** {{item}}
  {{/each}}
  1. **THAT** any director or the secretary be authorised to sign every document, make every filing and do everything else needed to give effect to the above.
  {{> dating}}

  @ Signatures
  {{#if manner=written}}
  {{#each directors}}
  || ______________________________
  + **{{item}}**, Director
  {{/each}}
  {{else}}
  || ______________________________
  + **{{chairman}}**, Director
  || ______________________________
  + **{{secretary}}**, Secretary or Director
  {{/if}}
