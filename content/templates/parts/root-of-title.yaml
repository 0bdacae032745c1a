fields:
  titleDocument:
    label: Title document
    type: multiline
    hint: Give its kind, date and registration particulars.
    example: Certificate of Occupancy dated 14/06/2012 and registered as No. 10 at Page 10 in Volume 2012A of the Lands Registry, Ikeja
body: |
  1. The ${role} holds the right of occupancy over the property described in the Schedule (the “**Property**”) by virtue of the following title: {{titleDocument}}.
