import type { Database } from 'better-sqlite3';

export function countContent(database: Database) {
  const countRows = (table: string, condition = 'TRUE'): number => {
    const statement = database.prepare(`SELECT count(*) FROM ${table} WHERE ${condition}`);
    return statement.pluck().get() as number;
  };
  return {
    actCount: countRows('documents', "type = 'act'"),
    actWithTextCount: countRows('documents', "type = 'act' AND section_count > 0"),
    courtRuleCount: countRows('documents', "type = 'rule'"),
    courtRuleWithTextCount: countRows('documents', "type = 'rule' AND section_count > 0"),
    provisionCount: countRows('sections', "kind = 'provision'"),
    repealedCount: countRows('documents', "status = 'repealed'"),
    amendedCount: countRows('documents', "status = 'amended'"),
    caseCount: countRows('documents', "type = 'case'"),
    principleCount: countRows('sections', "kind = 'principle'"),
    noteCount: countRows('documents', "type = 'note'"),
    questionCount: countRows('questions'),
    templateCount: countRows('templates'),
    termCount: countRows('documents', "type = 'term'"),
  };
}
