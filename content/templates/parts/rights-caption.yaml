body: |
  {{> court-heading}}
  ## In the matter of an application by {{applicant}} for an order for the enforcement of a fundamental right
  ## Between
  = {{applicant}} :: Applicant
  ## And
  {{#each respondents}}
  = {{item}} :: {{@rank}}Respondent
  {{/each}}
