import type { BuildStage } from '../build/buildContext';
import { instrumentsStage } from './instruments';
import { searchIndexStage } from './searchIndex';

/** In order. A stage may link to what earlier stages wrote, and the search index comes last. */
export const BUILD_STAGES: BuildStage[] = [instrumentsStage, searchIndexStage];
