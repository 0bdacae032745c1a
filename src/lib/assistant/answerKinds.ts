/** What a question asks for, and the wording of a provision that supplies it. */
const ANSWER_KINDS = [
  {
    questionPattern:
      /\b(punish|penalt|sentence for|jail|prison|how many years|(crime|offence|illegal)\b)/i,
    answerPattern: /\b(liable|punish\w+|guilty of|commits an offence|sentenced to)\b/i,
  },
  {
    questionPattern:
      /\b(how (long|soon|often|many (days|weeks|months|hours))|time limit|deadline|within what|too late)\b/i,
    answerPattern: /\b(hours?|days?|weeks?|months?|years?)\b/i,
  },
  {
    questionPattern: /\b(how old|what age|minimum age|age limit)\b/i,
    answerPattern: /\b(age of|years of age|years old)\b/i,
  },
  {
    questionPattern: /\b(how much|what (percentage|rate|amount)|minimum)\b/i,
    answerPattern: /\b(naira|per ?cent|N ?\d|less than|minimum)|[%₦]/i,
  },
  {
    questionPattern: /\b(defin\w+|meaning|mean|counts as|amounts to|constitutes)\b/i,
    answerPattern: /\b(means|is said to|is called|definition|defined|is guilty of)\b/i,
  },
];

export function findAnswerPattern(question: string): RegExp | null {
  return ANSWER_KINDS.find((kind) => kind.questionPattern.test(question))?.answerPattern ?? null;
}
