fields:
  propertyDescription:
    label: Description of the property
    type: multiline
    hint: Give the address, area and boundaries.
    example: Plot 5, Block 9, Sample Estate, Lekki, Lagos State, measuring about 650 square metres
  surveyPlan:
    label: Survey plan
    type: text
    isRequired: false
    example: Survey Plan No. EX/001/2012, drawn by a registered surveyor
body: |
  @ Parcels, in the Schedule
  ## The Schedule
  All that property known as {{propertyDescription}}{{#if surveyPlan}}, more particularly shown on {{surveyPlan}}{{/if}}, together with the buildings on it and the rights that belong to it.
