import { extractTerms } from './terms';

/** General words that frame a question. Many are rare in statutes, so idf alone overrates them. */
const FRAMING_TERMS = new Set(
  extractTerms(`able above according across act ago allowed almost along already always among another
  apply around ask automatically available away back bad based become below between big called come
  completely consequence consider counts covers currently deal decide define definition difference different
  doctrine down during enough entitled far few find friend get give good governs help however
  illegal immediately instead involve keep kind know last later law lawful legal legally let like
  little long look lot make many maybe mean meaning meant more most much need neighbour never new
  next nigerian normally often ok once one only option over own permitted person possible properly
  provide provision put question quickly rather recently regarding required rule same section see
  several simply since situation sometimes soon suddenly supposed take thing think though through
  today try type until use usually want way well without worse wrong yesterday`),
);

export const isFramingTerm = (term: string) => FRAMING_TERMS.has(term);
