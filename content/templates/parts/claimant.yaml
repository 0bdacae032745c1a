fields:
  claimantTitle:
    label: That court calls the party who sues
    type: choice
    choices:
      - value: claimant
        label: Claimant
      - value: plaintiff
        label: Plaintiff
    defaultValue: claimant
    scope: caption
    group: Caption
    example: claimant
body: |
  {{#if court=other}}{{claimantTitle}}{{else}}{{court.claimant}}{{/if}}
