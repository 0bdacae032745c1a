import type { BuildStage } from '../build/buildContext';
import { assistantIndexStage } from './assistantIndex';
import { casesStage } from './cases';
import { dictionaryStage } from './dictionary';
import { digestStage } from './digest';
import { guidesStage } from './guides';
import { instrumentsStage } from './instruments';
import { notesStage } from './notes';
import { questionsStage } from './questions';
import { searchIndexStage } from './searchIndex';
import { templatesStage } from './templates';

/** In order. A stage may link to what earlier stages wrote, and the indexes come last. */
export const BUILD_STAGES: BuildStage[] = [
  instrumentsStage,
  casesStage,
  notesStage,
  questionsStage,
  dictionaryStage,
  templatesStage,
  digestStage,
  guidesStage,
  searchIndexStage,
  assistantIndexStage,
];
