body: |
  {{> jurat document="${document}" registry="the Registry of the {{> court-name}}, {{place}}"}}
