fields:
  hearingDate:
    label: Hearing date
    type: date
    isRequired: false
    hint: Usually left for the registry.
body: |
  @ Notice of hearing
  **TAKE NOTICE** that this Honourable Court will be moved on the {{hearingDate|long}} at 9 o’clock in the forenoon, or so soon afterwards as counsel may be heard on behalf of the ${applicant}, for the following orders:
