import type { FidelityReport, InstrumentFindings } from './types';

const MAX_LISTED_NUMBERS = 12;

function formatNumbers(label: string, numbers: string[]): string[] {
  if (numbers.length === 0) return [];
  const omittedCount = numbers.length - MAX_LISTED_NUMBERS;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return [`${label}: ${numbers.slice(0, MAX_LISTED_NUMBERS).join(', ')}${suffix}`];
}

function formatFindings(findings: InstrumentFindings): string[] {
  const {
    instrumentId,
    provisionCount,
    expectedCount,
    recalledCount,
    lostWordCount,
    sourceWordCount,
  } = findings;
  const details = [
    ...(findings.isSplit ? [] : ['not split into provisions']),
    ...(recalledCount < expectedCount ? [`recalled: ${recalledCount} of ${expectedCount}`] : []),
    ...formatNumbers('missing', findings.missingNumbers),
    ...formatNumbers('numbered unlike the arrangement', findings.misnumberedNumbers),
    ...formatNumbers('duplicated', findings.duplicatedNumbers),
    ...formatNumbers('empty', findings.emptyNumbers),
    ...formatNumbers('no heading', findings.numbersWithoutHeading),
    ...(lostWordCount > 0 ? [`words in no section: ${lostWordCount} of ${sourceWordCount}`] : []),
    ...findings.disagreements.flatMap(({ path, absentNumbers, differingNumbers }) => [
      ...formatNumbers(`only in ${path}`, absentNumbers),
      ...formatNumbers(`worded differently in ${path}`, differingNumbers),
    ]),
  ];
  if (details.length === 0) return [];
  return [
    `${instrumentId} (${provisionCount} provisions)`,
    ...details.map((detail) => `  ${detail}`),
  ];
}

/** Lists every instrument that has a finding, then the overall recall. */
export function formatFidelityReport(report: FidelityReport): string {
  const recall = report.sectionRecall?.toFixed(4) ?? 'not measured';
  return [
    ...report.instruments.flatMap(formatFindings),
    `sectionRecall: ${recall} (${report.recalledCount} of ${report.expectedCount} arrangement entries)`,
  ].join('\n');
}
