fields:
  hasCoDefendants:
    label: There are other defendants, who are not applying
    type: toggle
    isRequired: false
body: |
  {{> criminal-caption complainantRole="/Respondent" defendantRole="{{#if hasCoDefendants}}{{else}}/Applicant{{/if}}"}}
