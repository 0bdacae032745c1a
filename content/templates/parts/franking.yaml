body: |
  @ Franking
  || Prepared by:
  {{> counsel-name}}
  {{> counsel-contact}}
  + (NBA seal)
