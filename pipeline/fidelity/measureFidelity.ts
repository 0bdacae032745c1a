import type { FidelityInstrument, FidelityReport } from './types';

export function measureFidelity(_instruments: FidelityInstrument[]): FidelityReport {
  return { sectionRecall: null, expectedCount: 0, recalledCount: 0, instruments: [] };
}
