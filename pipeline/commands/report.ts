import path from 'node:path';
import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY, getCorpusDirectory, OUTPUT_DIRECTORY } from '../build/directories';
import { runCommand } from '../build/runCommand';
import { formatFidelityReport } from '../fidelity/formatFidelityReport';
import { checkSectionRecall, createReport, parseMinimumRecall } from '../report/createReport';

void runCommand(() => {
  const { values } = parseArgs({
    options: {
      json: { type: 'boolean' },
      output: { type: 'string' },
      'minimum-recall': { type: 'string' },
    },
  });
  const minimumRecall = parseMinimumRecall(values['minimum-recall'] ?? '0');
  const { summary, fidelity } = createReport({
    contentDirectory: CONTENT_DIRECTORY,
    corpusDirectory: getCorpusDirectory(),
    outputDirectory: path.resolve(values.output ?? OUTPUT_DIRECTORY),
    // Progress goes to standard error, which leaves standard output to the report.
    onProgress: console.error,
  });

  if (values.json) {
    console.log(JSON.stringify({ ...summary, instruments: fidelity.instruments }));
  } else {
    console.log(`${formatFidelityReport(fidelity)}\n`);
    for (const [name, value] of Object.entries(summary)) {
      console.log(`${name}: ${value ?? 'not measured'}`);
    }
  }
  checkSectionRecall(summary.sectionRecall, minimumRecall);
});
