import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CaseEntry, JudgmentParagraph } from '@contracts/cases';
import type { Database } from 'better-sqlite3';

import type { BuildStage } from '../build/buildContext';
import { type ContentFile, throwContentErrors } from '../build/contentFiles';
import { findPrincipleFlag } from '../cases/checkPrinciple';
import { findCaseCitations } from '../cases/findCaseCitations';
import { findSectionCitations } from '../cases/findSectionCitations';
import { getPrincipleId, insertCase } from '../cases/insertCase';
import { compressParagraphs, extractParagraphs, readJudgmentLines } from '../cases/judgmentText';
import { readCases } from '../cases/readCases';

export function createCaseTables(database: Database): void {
  database.exec(readFileSync(path.join(__dirname, '../cases/schema.sql'), 'utf8'));
}

/** A range outside the file fails the build. A flag is a warning, because it needs an editor's review. */
function checkPrinciples(
  database: Database,
  { filePath, value: entry }: ContentFile<CaseEntry>,
  fileLines: string[],
  paragraphs: JudgmentParagraph[],
): void {
  throwContentErrors(
    entry.principles
      .filter(({ lines }) => lines[1] > fileLines.length)
      .map(
        ({ number, lines }) =>
          `${filePath}: principle ${number}: lastLine=${lines[1]} exceeds lineCount=${fileLines.length}`,
      ),
  );
  for (const principle of entry.principles) {
    const flag = findPrincipleFlag(principle, fileLines, paragraphs);
    if (flag === null) continue;
    console.warn(`${filePath}: principle ${principle.number}: ${flag}`);
    database
      .prepare('INSERT INTO flagged_principles VALUES (?)')
      .run(getPrincipleId(entry, principle));
  }
}

export const casesStage: BuildStage = {
  name: 'cases',
  run(context) {
    const { database, contentDirectory, corpusDirectory } = context;
    const { topics, files } = readCases(contentDirectory);
    createCaseTables(database);
    const insertTopic = database.prepare(
      'INSERT INTO case_topics VALUES (@id, @title, @subjectId, @subjectTitle, @position)',
    );
    topics.forEach((topic, position) => insertTopic.run({ ...topic, position }));

    const insertJudgment = database.prepare('INSERT INTO judgments VALUES (?, ?)');
    const judgments = files.map((file) => {
      const entry = file.value;
      const fileLines = readJudgmentLines(entry, corpusDirectory);
      const paragraphs = extractParagraphs(fileLines ?? []);
      const presence = fileLines === null ? 'absent' : 'held';
      const availability = entry.identifiesProtectedPerson ? 'withheld' : presence;
      insertCase(context, entry, topics, availability);
      if (fileLines !== null) checkPrinciples(database, file, fileLines, paragraphs);
      if (availability === 'held') insertJudgment.run(entry.id, compressParagraphs(paragraphs));
      return { entry, paragraphs };
    });

    // A judgment that cites a target several times keeps its first passage.
    const insertCaseCitation = database.prepare(
      'INSERT OR IGNORE INTO case_citations VALUES (@caseId, @targetId, @lineNumber, @excerpt)',
    );
    const insertSectionCitation = database.prepare(
      'INSERT OR IGNORE INTO section_citations VALUES (@targetId, @caseId, @lineNumber, @excerpt)',
    );
    for (const passage of findCaseCitations(judgments)) insertCaseCitation.run(passage);
    for (const passage of findSectionCitations(database, judgments))
      insertSectionCitation.run(passage);
  },
};
