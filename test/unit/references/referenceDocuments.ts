/** Real titles and short names, which are what users type, over placeholder text. */
const BODY = [
  '(1)\tOne.',
  '\t(a)\tOne a.',
  '\t(b)\tOne b.',
  '(2)\tTwo.',
  '(6)\tSix.',
  '\t(c)\tSix c.',
].join('\n');

const createSections = (...numbers) => numbers.map((number) => ({ number, body: BODY }));
const COMMON_SECTIONS = createSections('1', '5', '18', '84', '84A', '85', '97', '98');
const COMMON_RULES = createSections('Order 2 Rule 1', 'Order 5 Rule 1', 'Order 5 Rule 2');

const createAct = (id, title, year, details = {}) => ({
  id,
  title,
  year,
  sections: COMMON_SECTIONS,
  ...details,
});
const createRules = (id, title, year, details = {}) => ({
  id,
  type: 'rule',
  title,
  year,
  sections: COMMON_RULES,
  ...details,
});

export const REFERENCE_DOCUMENTS = [
  createAct('cfrn', 'Constitution of the Federal Republic of Nigeria', 1999, {
    kind: 'constitution',
    aliases: ['CFRN', 'Constitution'],
    sections: [
      ...createSections('5'),
      { number: '33', division: 'Chapter IV · Rights' },
      ...createSections('36', '254', '254C'),
      { kind: 'schedule', slug: 'sch-2', label: 'Second Schedule' },
      { kind: 'schedule', slug: 'sch-2-part-ii', label: 'Second Schedule, Part II' },
    ],
  }),
  createAct('cama', 'Companies and Allied Matters Act', 2020, { aliases: ['CAMA'] }),
  createAct('old-cama', 'Companies and Allied Matters Act', 1990, {
    aliases: ['CAMA'],
    chapter: 'C20',
    status: 'repealed',
  }),
  createAct('evidence', 'Evidence Act', 2011, { aliases: ['EA'] }),
  createAct('old-evidence', 'Evidence Act', 1945, {
    aliases: ['EA'],
    chapter: 'E14',
    status: 'repealed',
  }),
  createAct('evidence-amendment', 'Evidence (Amendment) Act', 2023, {
    amends: [{ documentId: 'evidence' }],
  }),
  createAct('electoral', 'Electoral Act', 2026, { aliases: ['EA'] }),
  createAct('lua', 'Land Use Act', 1978, { aliases: ['LUA'], chapter: 'L5' }),
  createAct('lua-validation', 'Land Use Act (Validation of Certain Laws, etc.) Act', 1979),
  createAct('scpa', 'Sheriffs and Civil Process Act', 1945, { aliases: ['SCPA'], chapter: 'S6' }),
  createAct('acja', 'Administration of Criminal Justice Act', 2015, { aliases: ['ACJA'] }),
  createAct('criminal-code', 'Criminal Code Act', 1916, { aliases: ['Criminal Code'] }),
  createAct('fraud', 'Advance Fee Fraud Act', 2006, { aliases: ['419 Act', 'AFF Act 2007'] }),
  createAct('ndlea', 'National Drug Law Enforcement Agency Act', 1989),
  createAct('niger-delta', 'Niger-Delta Development Commission (Establishment, etc.) Act', 2000),
  createAct('appeal-act', 'Court of Appeal Act', 1976),
  createAct('treaty', 'Balloon Charter Act', 1983, {
    sections: [
      { number: '7', body: BODY },
      {
        kind: 'schedule',
        slug: 'sch-1',
        label: 'Schedule',
        body: 'Article 6\nSix.\nArticle 7 of the Annex applies.',
      },
      {
        kind: 'schedule',
        slug: 'sch-1-part-ii',
        label: 'Schedule, Part II',
        body: 'Article 7 1. Seven.\nARTICLE 8\nEight.',
      },
    ],
  }),
  createAct('mediation', 'Arbitration and Mediation Act', 2023, { sections: [] }),
  createAct('tenancy', 'Lagos State Tenancy Law', 2011, {
    kind: 'state_law',
    jurisdiction: 'Lagos',
  }),
  createRules('appeal-rules', 'Court of Appeal Rules', 2021),
  createRules('federal', 'Federal High Court (Civil Procedure) Rules', 2019),
  createRules('lagos', 'High Court of Lagos State (Civil Procedure) Rules', 2019, {
    jurisdiction: 'Lagos',
    aliases: ['Lagos High Court Rules', 'Lagos Rules'],
  }),
  createRules('fct', 'High Court of the FCT (Civil Procedure) Rules', 2025, {
    jurisdiction: 'FCT',
  }),
  createRules('old-fct', 'High Court of the FCT (Civil Procedure) Rules', 2018, {
    jurisdiction: 'FCT',
    status: 'repealed',
  }),
  createRules('frep', 'Fundamental Rights (Enforcement Procedure) Rules', 2009, {
    aliases: ['FREP'],
    hasRomanOrders: true,
    sections: createSections('Order 2 Rule 1'),
  }),
  createRules('rpc', 'Rules of Professional Conduct for Legal Practitioners', 2023, {
    aliases: ['RPC', 'Rules of Professional Conduct'],
    sections: createSections('Rule 10'),
  }),
];
