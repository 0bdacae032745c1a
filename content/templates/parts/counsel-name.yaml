fields:
  counselName:
    example: Ngozi A. Eze, Esq.
  counselEnrolment:
    example: SCN 000000
  counselFirm:
    example: Eze & Danjuma
  counselAddress:
    example: 12 Example Crescent, Wuse II, Abuja
  counselPhone:
    example: 0800 000 0000
  counselEmail:
    example: ngozi@example.com
body: |
  + **{{counselName}}**{{#if counselEnrolment}} ({{counselEnrolment}}){{/if}}
