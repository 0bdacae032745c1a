body: |
  {{> criminal-caption complainantRole="/Respondent" defendantRole="{{#if @rank}}{{else}}/Applicant{{/if}}"}}
