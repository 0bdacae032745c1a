body: |
  {{> execution key=${key} role=${role} companyWords="EXECUTED AND DELIVERED AS A DEED" individualWords="SIGNED, SEALED AND DELIVERED"}}
