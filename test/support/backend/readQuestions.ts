import path from 'node:path';

import Database from 'better-sqlite3';

import type { Question, SubjectId } from '@contracts/questions';
import { ROOM_QUESTION_COUNT } from '@contracts/rooms';

export function readQuestions(libraryDirectory: string): Question[] {
  const database = new Database(path.join(libraryDirectory, 'library.db'), { readonly: true });
  const sql = 'SELECT question FROM questions ORDER BY id';
  const rows = database.prepare<[], string>(sql).pluck().all();
  database.close();
  return rows.map((json) => JSON.parse(json));
}

export function selectRoomQuestions(questions: Question[], subject: SubjectId = 'civil') {
  return questions
    .filter((question) => question.subject === subject && !question.questionSet)
    .slice(0, ROOM_QUESTION_COUNT);
}
