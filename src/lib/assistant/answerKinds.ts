/** What a question asks for, and the wording of a provision that supplies it. */
const ANSWER_KINDS = [
  {
    questionPattern: /\b(punish|penalt|(sentence|fine|jail|prison|jailed) for|how many years)/i,
    answerPattern: /\b(imprisonment|a fine|sentenced to|punish\w+ with)\b/i,
  },
  {
    questionPattern: /\b(a crime|an offence|illegal)\b/i,
    answerPattern: /\b(guilty of|commits an offence|imprisonment|a fine|prohibited|unlawful)\b/i,
  },
  {
    questionPattern:
      /\b(how (long|soon|fast|quickly|often|much notice|many (days|weeks|months|hours))|time limit|deadline|within what|too late)\b/i,
    answerPattern:
      /\b(hours?|days?|weeks?|months?|years?)\b(?! of age| old)(?<!age of [\w-]+ years)/i,
  },
  {
    questionPattern: /\b(how old|what age|minimum age|age limit)\b/i,
    answerPattern: /\b(age of|years of age|years old)\b/i,
  },
  {
    questionPattern: /\b(how much|what (percentage|rate|amount)|minimum|max(imum)?)\b/i,
    answerPattern: /\b(naira|per ?cent|N ?\d|less than|exceed\w*|in excess)|[%₦]/i,
  },
  {
    questionPattern: /\b(defin\w+|meaning|mean|counts as|amounts to|constitutes)\b/i,
    answerPattern: /\b(means|is said to|is called|definition|defined|is guilty of)\b/i,
  },
];

const DEFINITION_QUESTION_PATTERN =
  /\b(defin\w+|meaning|means?|meant|counts as)\b|^(what|who) (is|are) (an? )?([\w"“”'-]+ ?){1,3}(\?|$| (under|in) )/i;

export function isDefinitionQuestion(question: string): boolean {
  return DEFINITION_QUESTION_PATTERN.test(question);
}

const FAILURE_QUESTION_PATTERN =
  /\b(refus\w+|fail\w*|ignor\w+|(do|does|did|wo)n['’]?t|never|no gree)\b/i;

/** True when `question` reports that somebody did not do something. */
export function isFailureQuestion(question: string): boolean {
  return FAILURE_QUESTION_PATTERN.test(question);
}

export function findAnswerPattern(question: string): RegExp | null {
  return ANSWER_KINDS.find((kind) => kind.questionPattern.test(question))?.answerPattern ?? null;
}
