fields:
  ${key}:
    label: ${role}
    type: text
    example: ${name}
  ${key}Kind:
    label: The ${role} is
    type: choice
    choices:
      - value: individual
        label: An individual
      - value: company
        label: A company
    defaultValue: individual
    example: ${kind}
  ${key}Address:
    label: ${role}’s address
    type: text
    example: ${address}
body: |
  **{{${key}}}**{{#if ${key}Kind=company}}, a company incorporated in Nigeria with its registered office at{{else}} of{{/if}} {{${key}Address}} (the “**${role}**”, which where the context admits includes the ${role}’s {{#if ${key}Kind=company}}successors in title{{else}}personal representatives, successors in title{{/if}} and permitted assigns)
