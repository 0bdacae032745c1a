body: |
  @ Signature block
  >> ______________________________
  {{> counsel-name}}
  + ${capacity}
  {{> counsel-contact}}
  + (NBA seal)
