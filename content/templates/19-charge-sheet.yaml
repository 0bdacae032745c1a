title: Charge Sheet
category: Criminal and fundamental rights
summary: States each offence in its own count.
sources:
  - acja-2015/s-193
  - acja-2015/s-194
  - acja-2015/s-196
  - acja-2015/s-209
  - acja-2015/s-110
  - acja-2015/s-379
  - penal-code-1960/s-312
guidance:
  - Charge one offence in each count, and name the law, the section that creates the offence and the section that punishes it.
  - The Penal Code and the Criminal Code are different laws, with different offences and section numbers. Name the one in force where the offence was committed. The worked example uses the Penal Code of the FCT.
  - In a Magistrate’s court, the charge sheet gives the defendant’s name, address, age, sex and occupation.
  - An information in the High Court has its own form, and is filed with the proof of evidence. In a State court, follow that State’s law, which the library does not hold.
  - Under the Act, file the defendant’s photograph and fingerprint impression with the charge sheet, if they are available.
fields:
  counts:
    label: Counts
    type: list
    itemLabel: Count
    itemFields:
      - key: accused
        label: Defendant charged, with particulars
        type: text
        hint: Name, sex, age, occupation and address.
      - key: offenceDate
        label: Date of the offence
        type: date
      - key: offencePlace
        label: Place
        type: text
      - key: conduct
        label: What was done
        type: multiline
      - key: offence
        label: Name of the offence
        type: text
      - key: offenceSection
        label: Section that creates it
        type: text
      - key: punishmentSection
        label: Punishment section and the law
        type: text
        hint: Name the law in full, with the State if it is a State’s law.
    example:
      - accused: Emeka Obi, male, aged 41, cashier, of 21 Pattern Lane, Kubwa, Abuja
        offenceDate: 2026-11-16
        offencePlace: Idu, Abuja
        conduct: being entrusted with ₦2,000,000.00 belonging to Harbour Foods Limited, dishonestly converted it to your own use
        offence: criminal breach of trust
        offenceSection: section 311
        punishmentSection: section 312 of the Penal Code
  prosecutorCapacity:
    label: Capacity in which counsel signs
    type: text
    example: Prosecuting Counsel, for the Commissioner of Police
  serviceAddresses:
    example:
      - |-
        The Defendant,
        Kuje Custodial Centre, Abuja
body: |
  {{> criminal-caption complainantRole="" defendantRole=""}}
  # Charge

  @ Counts
  {{#each counts}}
  ## Count {{@number}}
  That you, {{accused}}, on or about {{offenceDate}}, at {{offencePlace}}, within the jurisdiction of this Honourable Court, {{conduct}}, and thereby committed the offence of {{offence}}, contrary to {{offenceSection}} and punishable under {{punishmentSection}}.
  {{/each}}
  {{> dating}}
  {{> signature capacity="{{prosecutorCapacity}}"}}
  {{> service}}
