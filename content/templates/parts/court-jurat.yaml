body: |
  {{> jurat registry="the Registry of the {{> court-name}}, {{place}}"}}
