body: |
  {{> dating}}
  {{> signature capacity="Counsel to the ${party}"}}
  {{> service}}
