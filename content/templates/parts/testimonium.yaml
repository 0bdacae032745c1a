body: |
  @ Testimonium
  **IN WITNESS OF WHICH** the parties have executed this ${document} on the date first written above.
