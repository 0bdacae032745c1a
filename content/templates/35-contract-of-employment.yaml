title: Contract of Employment
category: Corporate and commercial
summary: States the terms on which an employee is engaged.
sources:
  - labour-act-1971/s-7
  - labour-act-1971/s-11
  - labour-act-1971/s-16
  - labour-act-1971/s-18
  - labour-act-1971/s-54
  - pension-reform-act-2014
  - national-minimum-wage-act-2019
  - labour-act-1971/s-91
guidance:
  - A worker under the Labour Act must be given written terms within three months of starting. Administrative, executive, technical and professional staff are not workers under that Act.
  - For such a worker, the Act sets minimum notice, at least six working days’ paid holiday after a year, and up to 12 working days’ paid sick leave.
  - Check the current national minimum wage.
fields:
  employee:
    label: Employee
    type: text
    example: Sani Garba
  employeeAddress:
    label: Employee’s address
    type: text
    example: 5 Trial Street, Nyanya, Abuja
  position:
    label: Position
    type: text
    example: Warehouse Supervisor
  startDate:
    label: Start date
    type: date
    example: 2027-04-01
  endDate:
    label: End date, for a fixed term
    type: date
    isRequired: false
  workplace:
    label: Place of work
    type: text
    example: 3 Depot Road, Idu, Abuja
  duties:
    label: Duties
    type: list
    itemLabel: Duty
    example:
      - Receiving, storing and dispatching stock.
      - Keeping the stock records.
  probationMonths:
    label: Probation, in months
    type: number
    isRequired: false
    example: "3"
  salary:
    label: Gross monthly salary
    type: money
    example: 350,000
  benefits:
    label: Allowances and benefits
    type: list
    itemLabel: Allowance or benefit
    isRequired: false
  hours:
    label: Hours of work
    type: text
    example: 8 a.m. to 5 p.m., Monday to Friday, with an hour’s break
  leaveDays:
    label: Annual leave, in working days
    type: number
    example: "20"
  sickDays:
    label: Paid sick leave, in working days
    type: number
    defaultValue: "12"
  noticePeriod:
    label: Notice to terminate
    type: text
    defaultValue: one month
body: |
  {{> commencement title="Contract of Employment" name=CONTRACT}}
  {{> party key=employer role=Employer kind=company name="Harbour Foods Limited" address="3 Depot Road, Idu, Abuja"}} of the one part;
  ## And
  **{{employee}}** of {{employeeAddress}} (the “**Employee**”) of the other part.

  @ Appointment
  ## It is agreed as follows
  1. **Appointment.** The Employer employs the Employee as {{position}} from {{startDate}}{{#if endDate}} until {{endDate}}, unless the employment is ended earlier under this Contract{{/if}}. The place of work is {{workplace}}.
  1. **Duties.** The Employee shall serve faithfully, obey lawful and reasonable instructions, and perform these duties:
  {{#each duties}}
  a. {{item}}
  {{/each}}
  {{#if probationMonths}}
  1. **Probation.** The Employee is on probation for {{probationMonths}} {{probationMonths|count:month/months}}, by the end of which the Employer shall say in writing whether the appointment is confirmed.
  {{/if}}

  @ Pay and hours
  1. **Salary.** The gross salary is {{salary}} a month, payable in arrears by bank transfer by the last working day of each month, less only the deductions that the law requires or permits.
  {{#if benefits}}
  1. **Benefits.** The Employee shall also receive:
  {{#each benefits}}
  a. {{item}}
  {{/each}}
  {{/if}}
  1. **Pension.** The Employer shall make and remit the pension and other contributions that the law requires.
  1. **Hours.** The normal hours are {{hours}}. Overtime shall be agreed in advance, and paid for or compensated with time off.

  @ Leave
  1. **Annual leave.** The Employee is entitled to {{leaveDays}} working days’ leave on full pay for each year of service, in addition to public holidays.
  1. **Sickness and maternity.** The Employee is entitled to full pay for up to {{sickDays}} working days in a calendar year of illness or injury certified by a registered medical practitioner, and to any maternity or other leave that the law gives.

  @ Conduct and termination
  1. **Safety.** The Employer shall provide a safe place of work, free from harassment and discrimination.
  1. **Confidentiality.** During and after the employment, the Employee shall not use or disclose the Employer’s confidential information, except in the proper course of duty or as the law requires.
  1. **Termination.** Either party may end the employment by written notice of {{noticePeriod}}, or any longer period that the law requires, or by paying salary in lieu. The Employer shall state its reason in writing.
  1. **Dismissal.** The Employer may dismiss the Employee without notice for gross misconduct, after stating the allegation in writing and giving the Employee a fair opportunity to answer it.
  1. **On leaving.** The Employee shall return the Employer’s property, and the Employer shall pay all salary and leave pay that has accrued.
  1. **Variation and governing law.** This Contract may be varied only in writing signed by both parties. Nigerian law governs it.
  {{> further-clauses}}
  {{> testimonium document=Contract}}
  {{> agreement-execution key=employer role=Employer}}
  || **SIGNED** by the Employee
  +
  +
  + ______________________________
  + **{{employee}}**
  {{> witness}}
  {{> franking}}
