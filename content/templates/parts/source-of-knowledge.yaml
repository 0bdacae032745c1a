fields:
  deponentCapacity:
    label: The deponent is
    type: text
    hint: Completes “I am …”.
    example: the Claimant in this suit
  hasInformant:
    label: Some facts come from another person
    type: toggle
    isRequired: false
    hint: The informant, time and place must be stated.
  informant:
    label: Informant’s name and description
    type: text
  informationDate:
    label: Date of the information
    type: date
  informationCircumstances:
    label: Time, place and circumstances
    type: text
    hint: For example, at about 2 p.m. in a meeting at our office.
  informedFacts:
    label: Facts reported
    type: list
    itemLabel: Fact reported
body: |
  @ Means of knowledge
  1. I am {{deponentCapacity}}, and by reason of that I am familiar with the facts stated here. They are within my own knowledge, except where I name another source.
  {{#if hasInformant}}
  1. On {{informationDate}}, {{informationCircumstances}}, I was informed by {{informant}} of the following facts, which I believe to be true:
  {{#each informedFacts}}
  a. {{item}}
  {{/each}}
  {{/if}}
