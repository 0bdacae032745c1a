body: |
  +
  + In the presence of:
  {{> witness-details}}
