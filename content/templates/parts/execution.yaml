fields:
  ${key}IsIlliterate:
    label: The ${role} is illiterate or blind
    type: toggle
    isRequired: false
  ${key}Interpreter:
    label: Who reads it over to the ${role}
    type: text
  ${key}Language:
    label: Language the ${role} understands
    type: text
body: |
  @ Execution and attestation
  {{#if ${key}Kind=company}}
  || **${companyWords}** by the ${role}, **{{${key}}}**, acting by:
  +
  +
  + ______________________________
  + Director
  +
  +
  + ______________________________
  + Director or Secretary
  {{else}}
  || **${individualWords}** by the ${role}
  {{#if ${key}IsIlliterate}}
  + who is illiterate or blind, the contents having first been read over and explained to the ${role} in the {{${key}Language}} language by {{${key}Interpreter}}, when the ${role} appeared perfectly to understand them before signing or making a mark
  {{/if}}
  +
  +
  + ______________________________
  + **{{${key}}}**
  {{> witness}}
  {{#if ${key}IsIlliterate}}
  +
  + Before me: __________________________
  + Magistrate or Notary Public
  {{/if}}
  {{/if}}
