import { SUBJECT_IDS, SUBJECTS } from '@contracts/questions';

export const SUBJECT_OPTIONS = SUBJECT_IDS.map((value) => ({
  value,
  label: SUBJECTS[value].title,
}));
