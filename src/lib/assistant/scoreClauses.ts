import { alignSummary } from './alignSummary';
import type { Question } from './analyzeQuestion';
import { listDefinedTerms } from './definedTerms';
import { calculateCoverage, createTextMatcher } from './matchText';
import type { Candidate } from './retrieveCandidates';
import type { Clause } from './splitClauses';
import { CLAUSE_WEIGHTS } from './weights';

const FAILURE_PATTERN = /\b(fail|refus|neglect|default)/i;
const TYPICAL_CLAUSE_LENGTH = 200;

/** Rates how well each clause of the candidate's provision answers `question`. */
export function scoreClauses(
  { concepts, answerPattern, isDefinitionRequest, isAboutFailure }: Question,
  { section, summary, keywords }: Pick<Candidate, 'section' | 'summary' | 'keywords'>,
  clauses: Clause[],
): number[] {
  const matchText = createTextMatcher(concepts);
  const summaryParts = alignSummary(summary, clauses);
  const ratedClauses = clauses.map(({ text }, index) => {
    const restatements = summaryParts.filter(({ clauseIndex }) => clauseIndex === index);
    return {
      text,
      textMatch: matchText(text),
      isSummarized: restatements.length > 0,
      strengths: matchText([text, ...restatements.map((part) => part.text)].join('\n')).strengths,
    };
  });

  // A word that many clauses or the heading have names the subject, and cannot tell clauses apart.
  const clauseCounts = concepts.map(
    (_, index) => ratedClauses.filter(({ strengths }) => strengths[index]).length,
  );
  const distinctiveness = matchText(section.heading).strengths.map(
    (strength, index) => (strength ? CLAUSE_WEIGHTS.headingWord : 1) / (clauseCounts[index] || 1),
  );

  // A word that only the guide's keywords have points to the rule that the summary states first.
  const mainClauseIndex = summaryParts[0]?.clauseIndex ?? 0;
  const keywordCoverage = calculateCoverage(
    concepts,
    matchText(keywords.join('\n')).strengths.map((strength, index) =>
      clauseCounts[index] ? 0 : strength,
    ),
  );
  const mainClauseBonus = CLAUSE_WEIGHTS.mainClause + CLAUSE_WEIGHTS.keywords * keywordCoverage;

  return ratedClauses.map(({ text, textMatch, isSummarized, strengths }, clauseIndex) => {
    const [definedTerm = ''] = isDefinitionRequest ? listDefinedTerms(text) : [];
    return (
      calculateCoverage(
        concepts,
        strengths.map((strength, index) => strength * (distinctiveness[index] ?? 0)),
      ) +
      CLAUSE_WEIGHTS.precision * textMatch.precision +
      CLAUSE_WEIGHTS.definedTerm * matchText(definedTerm).precision +
      (clauseIndex === mainClauseIndex ? mainClauseBonus : 0) +
      (isSummarized ? CLAUSE_WEIGHTS.summarized : 0) +
      (textMatch.adjacentIndexes.length > 0 ? CLAUSE_WEIGHTS.adjacency : 0) +
      (answerPattern?.test(text) ? CLAUSE_WEIGHTS.answerKind : 0) +
      (isAboutFailure && FAILURE_PATTERN.test(text) ? CLAUSE_WEIGHTS.failure : 0) -
      CLAUSE_WEIGHTS.length * Math.log(Math.max(1, text.length / TYPICAL_CLAUSE_LENGTH))
    );
  });
}
