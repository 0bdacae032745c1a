export const PURPOSE_LABELS = {
  mention: 'Mention',
  motion: 'Motion',
  preTrial: 'Pre-trial',
  arraignment: 'Arraignment',
  hearing: 'Hearing',
  trial: 'Trial',
  adoption: 'Adoption',
  ruling: 'Ruling',
  judgment: 'Judgment',
} as const;

export const OUTCOME_LABELS = {
  heard: 'Heard',
  notHeard: 'Not heard',
  didNotSit: 'Court did not sit',
  partHeard: 'Part-heard',
  rulingReserved: 'Ruling reserved',
  judgmentReserved: 'Judgment reserved',
  judgmentDelivered: 'Judgment delivered',
  struckOut: 'Struck out',
  settled: 'Settled or withdrawn',
} as const;

export const DISPOSITION_LABELS = {
  adjourned: 'New date',
  sineDie: 'Sine die',
  ended: 'Matter ended',
} as const;

export const REQUESTER_LABELS = {
  ourSide: 'At our request',
  otherSide: 'At the other side’s request',
  court: 'At the court’s instance',
  consent: 'By consent',
} as const;

export const REMINDER_LABELS = {
  60: '1 hour before',
  1440: '1 day before',
  4320: '3 days before',
} as const;

export function listKeys<Key extends string>(labels: Record<Key, string>): Key[] {
  return Object.keys(labels) as Key[];
}

export function listOptions<Key extends string>(labels: Record<Key, string>) {
  return listKeys(labels).map((value) => ({ value, label: labels[value] }));
}
