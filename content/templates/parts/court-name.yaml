fields:
  court:
    label: Court
    type: choice
    choices:
      - value: fct
        label: High Court of the FCT, Abuja
        terms:
          name: High Court of the Federal Capital Territory
          rules: High Court of the Federal Capital Territory (Civil Procedure) Rules 2025
          motionRule: Order 30 Rule 1
          extensionRule: Order 50 Rule 4
          amendmentRule: Order 24 Rules 1 and 2
          injunctionRule: Order 30 Rule 1
          interimRule: Order 30 Rule 3
          serviceRule: Order 9 Rule 11
          objectionRule: Order 22 Rule 2 and Order 30 Rule 1
          stayRule: Order 55 Rule 1
          writMonths: twelve
      - value: lagos
        label: High Court of Lagos State
        terms:
          name: High Court of Lagos State
          rules: High Court of Lagos State (Civil Procedure) Rules 2019
          motionRule: Order 43 Rule 1
          extensionRule: Order 48 Rule 4
          amendmentRule: Order 26 Rules 1 and 2
          injunctionRule: Order 43 Rule 1
          interimRule: Order 43 Rule 3
          serviceRule: Order 9 Rule 5
          objectionRule: Order 24 Rule 2 and Order 43 Rule 1
          stayRule: Order 58 Rule 1
          writMonths: six
      - value: federal
        label: Federal High Court
        terms:
          name: Federal High Court of Nigeria
          claimant: Plaintiff
          rules: Federal High Court (Civil Procedure) Rules 2019
          motionRule: Order 26 Rules 2 and 3
          extensionRule: Order 48 Rule 4
          amendmentRule: Order 17 Rule 1
          injunctionRule: Order 28 Rule 1
          interimRule: Order 26 Rules 5 and 6 and Order 28 Rule 1
          serviceRule: Order 6 Rule 5
          objectionRule: Order 29 Rule 1
          stayRule: Order 32 Rule 1
          writMonths: twelve
      - value: other
        label: Another court
    terms:
      claimant: Claimant
    scope: caption
    group: Caption
    example: fct
  courtName:
    label: Name of the court
    type: text
    scope: caption
    group: Caption
    example: High Court of Oyo State
body: |
  {{#if court=other}}{{courtName}}{{else}}{{court.name}}{{/if}}
