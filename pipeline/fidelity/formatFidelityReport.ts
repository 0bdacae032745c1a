import { formatNumberList } from './formatNumberList';
import type { FidelityReport, InstrumentFindings } from './types';

function formatNumbers(label: string, numbers: string[]): string[] {
  return numbers.length === 0 ? [] : [`${label}: ${formatNumberList(numbers)}`];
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
