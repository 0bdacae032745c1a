body: |
  {{> claimant}}{{claimants|count:/s}}
