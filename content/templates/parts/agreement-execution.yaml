body: |
  {{> execution key=${key} role=${role} companyWords=SIGNED individualWords=SIGNED}}
