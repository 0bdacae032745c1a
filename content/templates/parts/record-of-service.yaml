body: |
  @ Record of service
  || **Record of service**
  + Served by: ___________________________
  + On (person): _________________________
  + Manner: _____________________________
  + Date and time: _______________________
  + Signature: ___________________________
