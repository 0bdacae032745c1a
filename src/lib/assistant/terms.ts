import { stem } from 'porter2';

import { extractWords, singularizeWord } from '@/lib/search/words';

const createWordSet = (words: string) => new Set(words.split(/\s+/));

/** Dropped before phrases are matched, so "lock him up" matches "lock up". */
const DETERMINERS = createWordSet(`a an the my our your his her their its me us him them it any some
  someone someones somebody somebodys`);

const STOP_WORDS =
  createWordSet(`about abeg actually after again all also am and anybody anyone anything
  are arent as at be because been before being both but by can cannot cant could dey did didnt do
  does doesnt doing done dont each either else etc even ever every exactly explain fit for from go
  goes going gone got had happen happened happens has hasnt have havent having he hello here hi how
  i id if im in into is isnt ive just kindly may might must myself na nigeria no nor not now of off
  oga okay on onto or other others out ourselves please really said say says shall she should so
  something still such tell than thanks that themselves then there thereof these they this those to
  too under up upon very was wasnt we went were wetin wey what whats when where whether which while
  who whom whose why will with wont would yet you yourself himself herself
  abi dat dem dis don oo ooo pls plz sef sha shebi shey una ur wan`);

const IRREGULAR_FORMS = new Map(
  `stole:steal stolen:steal sold:sell bought:buy paid:pay taken:take took:take given:give gave:give
  made:make held:hold beaten:beat broke:break broken:break caught:catch kept:keep lent:lend
  lost:lose shot:shoot sworn:swear swore:swear told:tell written:write wrote:write born:birth
  built:build burnt:burn chosen:choose drove:drive driven:drive found:find heard:hear hid:hide
  hidden:hide left:leave sent:send thrown:throw threw:throw won:win men:man people:person died:die
  dying:die brought:bring fought:fight withheld:withhold withdrawn:withdraw seizure:seize
  marriage:marry payment:pay registration:register detention:detain forgery:forge robbery:rob
  bribery:bribe pregnancy:pregnant tenancy:tenant bankruptcy:bankrupt disclosure:disclose
  application:apply proof:prove suspension:suspend extension:extend revocation:revoke
  acquisition:acquire resignation:resign disqualification:disqualify qualification:qualify
  dissolution:dissolve expulsion:expel decision:decide destruction:destroy recovery:recover
  conspiracy:conspire citizenship:citizen ownership:owner membership:member treasonable:treason
  defamatory:defame defamation:defame admissible:admit admissibility:admit complaint:complain
  failure:fail entry:enter delivery:deliver renunciation:renounce liability:liable`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

/** The stemmer would merge each of these with a word of another meaning, so its term is in capitals. */
const UNSTEMMED_WORDS =
  createWordSet(`adultery arms authority committee customs damages executive general
  goods government importance important information interpreter lawful liquid organ personal premises principal
  probation proceeds public secure university witness will`);

const MAXIMUM_CACHE_SIZE = 100_000;
const termsByWord = new Map<string, string>();

export function stemWord(word: string): string {
  const cachedTerm = termsByWord.get(word);
  if (cachedTerm !== undefined) return cachedTerm;
  const singular = singularizeWord(word);
  const term = UNSTEMMED_WORDS.has(singular)
    ? singular.toUpperCase()
    : stem((IRREGULAR_FORMS.get(singular) ?? singular).replace(/(?<=\w{3})iz(?=e|ing|at)/, 'is'));
  if (termsByWord.size >= MAXIMUM_CACHE_SIZE) termsByWord.clear();
  termsByWord.set(word, term);
  return term;
}

export type Token = { word: string; term: string; isStopWord: boolean };

/** "Will" is a noun only after one of these words. */
const WILL_NOUN_PATTERN =
  /\b(a|the|my|his|her|their|last|valid|of|by|no|without|\w+['’]s) will\b/gi;

export function listTokens(text: string): Token[] {
  return extractWords(text.replace(WILL_NOUN_PATTERN, '$1 wills'))
    .filter((word) => !DETERMINERS.has(word))
    .map((word) => {
      const isStopWord = word.length === 1 || STOP_WORDS.has(word);
      return { word, term: isStopWord ? word : stemWord(word), isStopWord };
    });
}

/** Returns the stems of the content words of `text`, in order. */
export function extractTerms(text: string): string[] {
  return listTokens(text)
    .filter((token) => !token.isStopWord)
    .map((token) => token.term);
}

/** The key of a phrase in `assistant_phrases`. Unlike a term list, it keeps prepositions. */
export function buildPhraseKey(tokens: Token[]): string {
  return tokens.map((token) => token.term).join(' ');
}

export const MAXIMUM_PHRASE_LENGTH = 8;
