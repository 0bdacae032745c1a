body: |
  Defendant{{defendants|count:/s}}
