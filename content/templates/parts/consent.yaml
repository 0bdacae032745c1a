fields:
  consentAuthority:
    label: Whose consent is required
    type: text
    hint: In Abuja, the Minister of the Federal Capital Territory.
    example: Governor of Lagos State
body: |
  @ Consent
  || **I CONSENT** to this transaction.
  + Dated this ______ day of ______________, 20____
  +
  +
  + ______________________________
  + {{consentAuthority}}
