fields:
  isDeponentIlliterate:
    label: The deponent is illiterate or blind
    type: toggle
    isRequired: false
  interpreter:
    label: Person who reads it over
    type: text
  language:
    label: Language it is read in
    type: text
body: |
  @ Oath clause
  1. I make this solemn declaration in good faith, conscientiously believing the same to be true, and by virtue of the provisions of the Oaths Act.
  >> ______________________________
  + **DEPONENT**

  @ Jurat
  || **{{#if isAffirmed}}AFFIRMED{{else}}SWORN TO{{/if}}** at ${registry},
  + this ______ day of ______________, 20____
  {{#if isDeponentIlliterate}}
  + the deponent being illiterate or blind, and the contents having first been read over and explained to the deponent in my presence in the {{language}} language by {{interpreter}}, when the deponent appeared to understand them and then signed or made a mark in my presence.
  {{/if}}
  +
  + **BEFORE ME**
  +
  +
  + ______________________________
  + **COMMISSIONER FOR OATHS**
