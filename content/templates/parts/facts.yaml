fields:
  facts:
    label: Facts
    type: list
    itemLabel: Paragraph
    hint: One fact a paragraph. No argument, prayer or conclusion.
body: |
  @ Facts
  {{#each facts}}
  1. {{item}}
  {{/each}}
