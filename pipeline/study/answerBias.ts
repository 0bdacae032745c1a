import { OPTION_COUNT, type Question, SUBJECT_IDS } from '@contracts/questions';

type MeasuredQuestion = Pick<Question, 'subject' | 'options' | 'correctIndex'>;

/** Each array holds `OPTION_COUNT` shares that sum to 1. */
type AnswerBias = {
  questionCount: number;
  /** How often the correct option is A, B, C and D. */
  positionShares: number[];
  /** How often it is the longest, second, third and shortest. Equal lengths split their ranks. */
  lengthRankShares: number[];
};

/** A smaller subject is not checked, because chance alone would often put it outside the band. */
const MINIMUM_CHECKED_QUESTION_COUNT = 100;
const MINIMUM_SHARE = 0.15;
const MAXIMUM_SHARE = 0.35;

function calculateLengthRankShare({ options, correctIndex }: MeasuredQuestion, rank: number) {
  const correctLength = options[correctIndex]?.length;
  const lengths = options.map((option) => option.length).sort((first, second) => second - first);
  const tieCount = lengths.filter((length) => length === correctLength).length;
  return lengths[rank] === correctLength ? 1 / tieCount : 0;
}

export function measureAnswerBias(questions: MeasuredQuestion[]): AnswerBias {
  const calculateAverageShares = (
    getShare: (question: MeasuredQuestion, index: number) => number,
  ) =>
    Array.from(
      { length: OPTION_COUNT },
      (_, index) =>
        questions.reduce((sum, question) => sum + getShare(question, index), 0) / questions.length,
    );
  return {
    questionCount: questions.length,
    positionShares: calculateAverageShares((question, index) =>
      Number(question.correctIndex === index),
    ),
    lengthRankShares: calculateAverageShares(calculateLengthRankShare),
  };
}

/** Returns one message for each subject and measure that is outside the band. */
export function listBiasErrors(questions: MeasuredQuestion[]): string[] {
  return SUBJECT_IDS.flatMap((subject) => {
    const { questionCount, ...measures } = measureAnswerBias(
      questions.filter((question) => question.subject === subject),
    );
    if (questionCount < MINIMUM_CHECKED_QUESTION_COUNT) return [];
    return Object.entries(measures)
      .filter(([, shares]) =>
        shares.some((share) => share < MINIMUM_SHARE || share > MAXIMUM_SHARE),
      )
      .map(
        ([name, shares]) =>
          `Answer bias outside ${MINIMUM_SHARE} to ${MAXIMUM_SHARE}: subject=${subject}, ${name}=${shares.map((share) => share.toFixed(2)).join(' ')}`,
      );
  });
}
