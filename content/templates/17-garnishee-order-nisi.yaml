title: Application for Garnishee Order Nisi
category: Appeals and enforcement
summary: Attaches money that a third party owes the judgment debtor.
sources:
  - sheriffs-and-civil-process-act-1945/s-83
  - sheriffs-and-civil-process-act-1945/s-84
  - judgments-enforcement-rules/o-8-r-3
  - federal-high-court-2019/o-37-r-1
  - federal-high-court-2019/o-37-r-2
guidance:
  - The affidavit is sworn by the judgment creditor or the creditor’s legal practitioner. Compare it with Form 25 in the First Schedule to the Sheriffs and Civil Process Act.
  - The Act requires prior consent where a public officer or a court holds the money. Read section 84 with the latest decisions on it.
  - File a written address with it, and a certified copy of the judgment if another court gave it.
  - Serve the order nisi on the garnishee and the judgment debtor at least 14 days before the hearing.
  - In the Federal High Court, Order 37 applies to a judgment for at least ₦100,000. For a bank, the affidavit must give the branch and account number, or say that they are not known.
fields:
  creditor:
    label: Judgment creditor
    type: text
    example: Adaeze Okonkwo
  debtor:
    label: Judgment debtor
    type: text
    example: Harbour Foods Limited
  garnishees:
    label: Garnishees
    type: list
    itemLabel: Garnishee
    itemFields:
      - key: name
        label: Name
        type: text
      - key: address
        label: Address within the jurisdiction
        type: text
    example:
      - name: Example Bank Plc
        address: 1 Bank Row, Central Area, Abuja
  unpaidSum:
    label: Amount still unpaid
    type: money
    example: 4,000,000
  judgmentCourt:
    label: Court that gave the judgment
    type: text
    example: High Court of the Federal Capital Territory
  judgmentDate:
    label: Date of the judgment
    type: date
    example: 2027-02-19
  judgmentSum:
    label: Judgment debt and costs
    type: money
    example: 4,650,000
  debtorAddress:
    label: Debtor’s last known address
    type: text
    example: 3 Depot Road, Idu, Abuja
  beliefGrounds:
    label: Why the garnishee is believed to owe the debtor
    type: multiline
    hint: Give the source and, if known, the sum owed. For a bank, give the branch and account number, or say that they are not known.
    example: The Judgment Debtor paid me ₦650,000.00 on 26/02/2027 from its current account No. 0000000000 at the Garnishee’s branch at 1 Bank Row, Central Area, Abuja.
  deponentCapacity:
    label: The deponent is
    type: choice
    choices:
      - value: creditor
        label: The judgment creditor
        terms:
          words: the Judgment Creditor
      - value: counsel
        label: The creditor’s legal practitioner
        terms:
          words: the legal practitioner to the Judgment Creditor
    example: creditor
body: |
  {{> garnishee-caption}}
  # Motion Ex Parte for Garnishee Order Nisi

  @ Enabling provisions
  ^ Brought pursuant to section 83 of the Sheriffs and Civil Process Act, Order 8 Rule 3 of the Judgments (Enforcement) Rules{{#if court=federal}}, Order 37 Rules 1 and 2 of the {{court.rules}}{{/if}} and the inherent jurisdiction of this Honourable Court
  {{> hearing-notice applicant="Judgment Creditor"}}

  @ Prayers
  1. **A GARNISHEE ORDER NISI** attaching all debts due or accruing from the Garnishee{{garnishees|count:/s}} to the Judgment Debtor, so far as needed to satisfy {{unpaidSum}}, which remains unpaid under the judgment of the {{judgmentCourt}} delivered on {{judgmentDate}}, together with the costs of these proceedings.
  1. **AN ORDER** directing the Garnishee{{garnishees|count:/s}} to appear and show cause why the debts so attached should not be paid to the Judgment Creditor.
  {{> omnibus-prayer}}
  {{> dating}}
  {{> signature capacity="Counsel to the Judgment Creditor"}}
  ---
  {{> garnishee-caption}}
  # Affidavit in Support of Motion for Garnishee Order Nisi
  {{> deponent}}

  @ Facts
  1. I am {{deponentCapacity.words}}, and I am familiar with the facts stated here.
  1. On {{judgmentDate}} the Judgment Creditor recovered judgment in the {{judgmentCourt}} against the Judgment Debtor for {{judgmentSum}}, inclusive of costs. A certified true copy is attached as **Exhibit A**.
  1. The judgment is still unsatisfied to the extent of {{unpaidSum}}, and no order staying its execution is in force.
  1. The last known address of the Judgment Debtor is {{debtorAddress}}.
  1. To the best of my information and belief, the following {{garnishees|count:is/are}} indebted to the Judgment Debtor and within the jurisdiction of this Court:
  {{#each garnishees}}
  a. {{name}}, of {{address}}.
  {{/each}}
  1. The grounds of my belief are these. {{beliefGrounds}}
  {{> court-jurat}}
