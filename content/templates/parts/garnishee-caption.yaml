body: |
  {{> court-heading}}
  ## Between
  = {{creditor}} :: Judgment Creditor/Applicant
  ## And
  = {{debtor}} :: Judgment Debtor
  ## And
  {{#each garnishees}}
  = {{name}} :: {{@rank}}Garnishee
  {{/each}}
