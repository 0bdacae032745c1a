import { type Question, questionSchema } from '@contracts/questions';

import type { BuildStage } from '../build/buildContext';
import { ContentError, throwContentErrors } from '../build/contentFiles';
import { checkContentLinks } from '../build/contentLinks';
import { listBiasErrors } from '../study/answerBias';
import { readAuthoredQuestions } from '../study/authoredQuestions';
import { buildAuthorityLabel } from '../study/authorityLabel';
import { findSimilarPairs } from '../study/nearDuplicates';

export const questionsStage: BuildStage = {
  name: 'questions',
  run({ database, contentDirectory }) {
    const questions = readAuthoredQuestions(contentDirectory);
    checkContentLinks(
      database,
      questions.flatMap(({ filePath, noteId, authorities }) =>
        [noteId, ...authorities].map((link) => ({ filePath, link })),
      ),
    );
    throwContentErrors([
      ...listBiasErrors(questions),
      ...findSimilarPairs(questions).map(
        ({ firstId, secondId, similarity }) =>
          `Near-duplicate questions: firstId=${firstId}, secondId=${secondId}, similarity=${similarity.toFixed(2)}`,
      ),
    ]);

    database.exec(`
      CREATE TABLE questions (
        id TEXT PRIMARY KEY,
        subject TEXT NOT NULL,
        note_id TEXT NOT NULL REFERENCES documents (id),
        -- Null for a question outside any set.
        set_id TEXT,
        set_kind TEXT,
        -- Question as JSON.
        question TEXT NOT NULL
      );
      CREATE INDEX questions_by_topic ON questions (subject, note_id, id, set_id, set_kind);
    `);
    const insertQuestion = database.prepare(
      'INSERT INTO questions VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING',
    );
    for (const authoredQuestion of questions) {
      const { id, subject, noteId, filePath, authorities } = authoredQuestion;
      const question: Question = questionSchema.parse({
        ...authoredQuestion,
        authorities: authorities.map((link) => ({
          link,
          label: buildAuthorityLabel(database, link),
        })),
      });
      const setColumns = [question.questionSet?.id ?? null, question.questionSet?.kind ?? null];
      if (
        !insertQuestion.run(id, subject, noteId, ...setColumns, JSON.stringify(question)).changes
      ) {
        throw new ContentError(`${filePath}: duplicate question id: id=${id}`);
      }
    }
  },
};
