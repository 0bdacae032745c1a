import { z } from 'zod';

export const STATES = [
  'Abia',
  'Adamawa',
  'Akwa Ibom',
  'Anambra',
  'Bauchi',
  'Bayelsa',
  'Benue',
  'Borno',
  'Cross River',
  'Delta',
  'Ebonyi',
  'Edo',
  'Ekiti',
  'Enugu',
  'Gombe',
  'Imo',
  'Jigawa',
  'Kaduna',
  'Kano',
  'Katsina',
  'Kebbi',
  'Kogi',
  'Kwara',
  'Lagos',
  'Nasarawa',
  'Niger',
  'Ogun',
  'Ondo',
  'Osun',
  'Oyo',
  'Plateau',
  'Rivers',
  'Sokoto',
  'Taraba',
  'Yobe',
  'Zamfara',
] as const;

export const JURISDICTIONS = ['Federal', 'FCT', ...STATES] as const;
export const jurisdictionSchema = z.enum(JURISDICTIONS);
export type Jurisdiction = z.infer<typeof jurisdictionSchema>;

export const COURT_TYPES = [
  'supreme',
  'appeal',
  'federal_high',
  'high',
  'magistrate',
  'sharia_appeal',
  'customary_appeal',
  'other',
] as const;
export const courtTypeSchema = z.enum(COURT_TYPES);
export type CourtType = z.infer<typeof courtTypeSchema>;
