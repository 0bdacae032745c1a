fields:
  addressFacts:
    label: Statement of facts
    type: list
    itemLabel: Paragraph of facts
    hint: Refer to the affidavit paragraphs and exhibits.
  issues:
    label: Issues for determination
    type: list
    itemLabel: Issue
    itemFields:
      - key: issue
        label: The issue
        type: multiline
      - key: argument
        label: Argument
        type: multiline
        hint: Each line becomes a numbered paragraph. Cite only authorities you have read.
    example: []
  summaryPoints:
    label: Summary
    type: list
    itemLabel: Summary point
  authorities:
    label: Authorities
    type: list
    itemLabel: Authority
    itemType: text
body: |
  @ Statement of facts
  ## Statement of facts
  {{#each addressFacts}}
  1. {{item}}
  {{/each}}

  @ Issues and argument
  ## Issue{{issues|count:/s}} for determination
  1. We respectfully submit that the following {{issues|count:issue arises/issues arise}} for determination:
  {{#each issues}}
  a. {{issue}}
  {{/each}}
  {{#each issues}}
  ## Argument on issue {{@number}}
  {{#each argument}}
  1. {{item}}
  {{/each}}
  {{/each}}

  @ Conclusion
  ## Conclusion
  1. In summary:
  {{#each summaryPoints}}
  a. {{item}}
  {{/each}}
  1. We respectfully urge this Honourable Court to ${prayer}.

  @ List of authorities
  ## List of authorities
  %
  {{#each authorities}}
  1. {{item}}
  {{/each}}
