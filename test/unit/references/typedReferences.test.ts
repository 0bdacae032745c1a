import { resolveTypedReference } from '@/lib/references/resolveTypedReference';

import { createTestLibrary } from '../search/createTestLibrary';
import { REFERENCE_DOCUMENTS } from './referenceDocuments';

const library = createTestLibrary(REFERENCE_DOCUMENTS);

async function listTargets(query, homeState = null) {
  const answer = await resolveTypedReference(library, query, homeState);
  return answer?.targets.map(
    ({ document, section, pinpoint }) => (section ?? document).id + (pinpoint ?? ''),
  );
}

/** Every provision spelling with every instrument name, in both word orders. */
function combineSpellings(provisions, names) {
  return provisions.flatMap((provision) =>
    names.flatMap((name) => [`${provision} ${name}`, `${name}, ${provision}`]),
  );
}

const SPELLINGS_BY_TARGET = {
  'cfrn/36': [
    ...combineSpellings(
      [
        's.36',
        's 36',
        's36',
        'S. 36',
        'sec 36',
        'Sec. 36',
        'sect 36',
        'SECTION 36',
        'section36',
        '§36',
        '36',
      ],
      [
        'CFRN',
        'C.F.R.N.',
        'constitution',
        '1999 Constitution',
        'CFRN 1999 (as amended)',
        'Nigerian Constitution',
      ],
    ),
    'Section 36 of the Constitution of the Federal Republic of Nigeria, 1999 (as altered)',
    '  “s.36\u00a0CFRN”  ',
    's36cfrn',
    'section-36 cfrn',
    's 36 cfrn fair hearing',
    'what does section 36 of the constitution say?',
    'cfrn36',
    'section 036 cfrn',
    's.36 const.',
    "s.36 CFRN'99",
    's 36 Constitution ’99',
    's 36 constitution of nigeria',
    'see s.36, 1999 CFRN',
    's 36 constitution as amended in 2011',
    'Section No. 36 CFRN',
    's 36',
    'section 36',
  ],
  'cfrn/36(6)(c)': [
    ...combineSpellings(
      [
        's36(6)(c)',
        's. 36 (6) (c)',
        'S.36(6)(C)',
        's 36(6)c',
        's 36 (6) c',
        's 36[6][c]',
        '36(6)(c)',
        's 36( 6 )( c )',
        'section 36 subsection 6 paragraph c',
        'section 36, sub-section (6)(c)',
        'paragraph (c) of subsection (6) of section 36',
      ],
      ['cfrn', 'the 1999 Constitution'],
    ),
    'cfrn s.36(6)(c',
    's 36(6c) cfrn',
    'section 36 subsection 6c cfrn',
  ],
  'cfrn/33': ['Chapter IV CFRN', 'chapter 4 of the 1999 Constitution'],
  'cfrn/sch-2': [
    'Second Schedule to the Constitution',
    '2nd schedule cfrn',
    'item 5 of the Second Schedule, CFRN',
    'cfrn schedule 2',
    'part 1 second schedule cfrn',
  ],
  'cfrn/sch-2-part-ii': ['Part II of the Second Schedule, CFRN', '2nd schedule part 2 cfrn'],
  'cfrn/36(1)(a)': ['s 36(1)(a)(b) cfrn'],
  'cfrn/36(1)': [
    's 36(1) and (2) cfrn',
    'section 36(1)-(2) of the constitution',
    's.36.1 cfrn',
    's 36 sub 1 cfrn',
    's 36(1)(2) cfrn',
    'proviso to s 36(1) of the constitution',
  ],
  'cfrn/254C(1)': combineSpellings(
    ['s.254C(1)', 's 254c (1)', 'section 254 C(1)', 's.254(C)(1)', 's 254-C(1)'],
    ['CFRN'],
  ),
  'cama/18': combineSpellings(
    ['s.18', 'section 18', '18'],
    [
      'CAMA',
      'cama 2020',
      'CAMA2020',
      'Companies and Allied Matters Act',
      'Companies & Allied Matters Act, 2020',
      'companies act',
    ],
  ),
  'old-cama/18': combineSpellings(
    ['s.18', 'section 18'],
    [
      'CAMA 1990',
      '1990 CAMA',
      'CAMA 2004',
      'CAMA LFN 2004',
      'Cap C20',
      'Cap. C.20 LFN 2004',
      'Chapter C20',
      'CAMA Cap C20',
      'C20',
    ],
  ),
  'evidence/84': combineSpellings(
    ['sec 84', '84'],
    ['evidence act', 'Evidence Act, 2011', 'evidence', 'EA 2011', 'evid act'],
  ),
  'evidence/84A': [
    's.84A Evidence Act',
    's 84A Evidence Act 2011 Cap E14',
    's 84a evidence act',
    'evidence act 84A',
    's 84 A evidence act',
    's 84(A) evidence act',
  ],
  'old-evidence/84': [
    's 84 Evidence Act 1945',
    's 84 Evidence Act 1990',
    's 84 Evidence Act Cap 112 LFN 1990',
  ],
  'evidence-amendment/1': ['s 1 Evidence (Amendment) Act', 's 1 evidence amendment act 2023'],
  'lua/5': combineSpellings(
    ['S. 5'],
    ['LUA', 'Land Use Act', 'land use', 'Land Use Decree', 'Land Use Act No. 6 of 1978', 'Cap L5'],
  ),
  'scpa/97': ['s 97 cap s6', 's 97 sheriff and civil process act', 's.97 sheriffs act', 'SCPA 97'],
  'acja/5': ['ACJA 5', 's 5 A.C.J.A. 2015', 's 5 administration of criminal justice'],
  'criminal-code/5': [
    's.5 criminal code',
    'criminal code 5',
    's 5 crim code',
    's 5 Criminal Code Act',
  ],
  'fraud/1': ['s 1 419 act', '419 act s 1', 's 1 AFF Act 2007'],
  'ndlea/5': [
    's 5 National Drug Law Enforcement Agency Act',
    's 5 drug law enforcement',
    's 5 NDLEA Act',
  ],
  'niger-delta/5': ['s 5 Niger Delta Development Commission Act', 's 5 NDDC Act'],
  'appeal-act/5': ['s 5 Court of Appeal Act', 'section 5 court of appeal'],
  'tenancy/5': ['s 5 tenancy law', 's 5 Tenancy Law of Lagos State 2011', 'lagos tenancy law s 5'],
  'lagos/Order 5 Rule 2': combineSpellings(
    [
      'Order 5 Rule 2',
      'O.5 r.2',
      'O5R2',
      'o 5 r 2',
      'Ord 5 R 2',
      'Or. 5, r. 2',
      'Order V Rule 2',
      'O.V r.2',
      'Order V Rule II',
      'rule 2 of order 5',
    ],
    [
      'Lagos',
      'Lagos High Court',
      'Lagos HC Rules 2019',
      'High Court of Lagos State (Civil Procedure) Rules',
    ],
  ),
  'lagos/Order 5 Rule 2(1)': [
    'Ord 5 R 2(1) Lagos',
    'sub-rule (1) of rule 2 of Order 5 Lagos Rules',
  ],
  'lagos/Order 5 Rule 1': ['Order 5 Lagos', 'lagos high court rules order v'],
  'fct/Order 5 Rule 2': [
    'O.5 r.2 FCT',
    'Order 5 Rule 2 Abuja High Court',
    'O 5 r 2 High Court of the Federal Capital Territory',
  ],
  'old-fct/Order 5 Rule 2': ['O.5 r.2 FCT 2018', 'FCT High Court Rules 2018 Order 5 Rule 2'],
  'federal/Order 5 Rule 2': [
    'O.5 r.2 FHC',
    'Order 5 Rule 2 Federal High Court Rules',
    'o5 r2 fed high ct',
    'Order 5(2) FHC',
  ],
  'appeal-rules/Order 5 Rule 2': ['Order 5 Rule 2 Court of Appeal', 'O 5 r 2 COA Rules 2021'],
  'frep/Order 2 Rule 1': [
    'Order II Rule 1 FREP',
    'O.2 r.1 FREP Rules',
    'order ii rule 1 fundamental rights rules',
  ],
  'rpc/Rule 10': [
    'Rule 10 RPC',
    'r.10 RPC 2023',
    'RPC 10',
    'section 10 RPC',
    'Rule 10 of the Rules of Professional Conduct',
  ],
  lua: ['Cap L5', 'cap. l5 LFN 2004'],
};

describe.each(Object.entries(SPELLINGS_BY_TARGET))('%s', (expectedTarget, spellings) => {
  test.each(spellings)('is the only target of %j', async (query) => {
    expect(await listTargets(query)).toEqual([expectedTarget]);
  });
});

test.each([
  ['ss. 97-98 SCPA', ['scpa/97', 'scpa/98']],
  ['ss 97 – 98 SCPA', ['scpa/97', 'scpa/98']],
  ['sections 1, 5 and 97 of the SCPA', ['scpa/1', 'scpa/5', 'scpa/97']],
  ['s.97 & s.98 SCPA', ['scpa/97', 'scpa/98']],
  ['sections 84 to 85 evidence act', ['evidence/84', 'evidence/84A', 'evidence/85']],
  ['Order 5 Rules 1 and 2 Lagos', ['lagos/Order 5 Rule 1', 'lagos/Order 5 Rule 2']],
  ['s 36 cfrn and s 5 evidence act', ['cfrn/36', 'evidence/5']],
  ['section 97 or section 98 SCPA', ['scpa/97', 'scpa/98']],
  ['s 97 read with s 98 SCPA', ['scpa/97', 'scpa/98']],
  [
    's 84 Evidence Act as amended by s 1 Evidence (Amendment) Act',
    ['evidence/84', 'evidence-amendment/1'],
  ],
  ['CFRN s.36; Evidence Act s.5', ['cfrn/36', 'evidence/5']],
  ['s 97 and s 98 Sheriffs and Civil Process Act, s 5 LUA', ['scpa/97', 'scpa/98', 'lua/5']],
])('%j lists %j', async (query, expectedTargets) => {
  expect(await listTargets(query)).toEqual(expectedTargets);
});

test('a short name of several Acts offers each current one', async () => {
  expect((await listTargets('s 84 EA')).sort()).toEqual(['electoral/84', 'evidence/84']);
});

test.each([
  ['Lagos', 'lagos'],
  ['FCT', 'fct'],
])('the home State %s is the first candidate', async (homeState, documentId) => {
  const { targets, isAmbiguous } = await resolveTypedReference(
    library,
    'Order 5 Rule 2',
    homeState,
  );
  expect([targets[0].document.id, isAmbiguous]).toEqual([documentId, true]);
});

test('an Order typed in roman numerals offers the rules that print them first', async () => {
  const [firstTarget] = await listTargets('Order II Rule 1', 'Lagos');
  expect(firstTarget).toBe('frep/Order 2 Rule 1');
});

test('an Order typed in arabic numerals offers the rules of the home State first', async () => {
  const [firstTarget] = await listTargets('Order 2 Rule 1', 'Lagos');
  expect(firstTarget).toBe('lagos/Order 2 Rule 1');
});

test('an article of a treaty opens its schedule and quotes only that article', async () => {
  const { targets } = await resolveTypedReference(library, 'Art 7 Balloon Charter', null);
  expect(targets).toMatchObject([
    {
      section: { id: 'treaty/sch-1-part-ii', label: 'Schedule, Article 7', body: '1. Seven.' },
      highlight: 'Article 7',
    },
  ]);
});

test('a range of articles includes those between its ends', async () => {
  const { targets } = await resolveTypedReference(library, 'arts 6-8 Balloon Charter', null);
  expect(targets.map(({ highlight }) => highlight)).toEqual([
    'Article 6',
    'Article 7',
    'ARTICLE 8',
  ]);
});

test('candidates come with a gap when the rules of the home State are not held', async () => {
  const { gaps } = await resolveTypedReference(library, 'Order 5 Rule 2 High Court', 'Kano');
  expect(gaps).toEqual([{ kind: 'state', state: 'Kano' }]);
});

test.each([
  ['s 999 CAMA', 'provision'],
  ['s 84B evidence act', 'provision'],
  ['Article 9 Balloon Charter', 'provision'],
  ['Order 5 Rule 9 Lagos', 'provision'],
  ['s 36 1979 Constitution', 'edition'],
  ['s 84 Evidence Act 2023', 'edition'],
  ['O.5 r.2 Lagos 2012', 'edition'],
  ['Order 5 Rule 2 Kano High Court', 'state'],
  ['O 5 r 2 Cross River', 'state'],
  ['O 5 r 2 Rivers State', 'state'],
  ['Order 5 Rule 2 Lagos Customary Court', 'state'],
  ['s 5 Criminal Code of Ogun State', 'state'],
  ['s 5 Administration of Criminal Justice Law', 'instrument'],
  ['s 5 Sale of Goods Act', 'instrument'],
  ['Cap Z99', 'instrument'],
  ['s 5 Arbitration and Mediation Act', 'text'],
])('%j has no target and a gap of kind %s', async (query, kind) => {
  expect(await resolveTypedReference(library, query, 'Lagos')).toMatchObject({
    targets: [],
    gaps: [{ kind }],
  });
});

test('a missing subsection is reported when it follows one that exists', async () => {
  const { gaps } = await resolveTypedReference(library, 's 36(1)(19) CFRN', null);
  expect(gaps).toMatchObject([{ kind: 'subsection', pinpoint: '(1)(19)' }]);
});

test('several references get no answer when one of them is not understood', async () => {
  expect(await resolveTypedReference(library, 's 36 CFRN and s 5 Zzqx', null)).toBeNull();
});

test('a missing subsection is reported beside its whole section', async () => {
  expect(await resolveTypedReference(library, 's 36(19) CFRN', null)).toMatchObject({
    targets: [{ section: { id: 'cfrn/36' }, pinpoint: null }],
    gaps: [{ kind: 'subsection', pinpoint: '(19)' }],
  });
});

test.each([
  'fair hearing',
  '30 days notice',
  'evidence act',
  'order of mandamus',
  'rule of law',
  's 5 CAMA regulations',
  'article 5 Land Use Act',
  'first schedule',
  'order in council',
  'order is void',
  '419',
  'SC/123/2020',
  '(1986) 2 NWLR (Pt. 25) 710',
  'N500,000',
  "magistrate's 5",
  '7 days or 14 days',
  'civil procedure 5',
])('%j is not a reference', async (query) => {
  expect(await resolveTypedReference(library, query, null)).toBeNull();
});

test('a content update behind the same connection changes the instruments', async () => {
  let edition = library;
  const connection = {
    getAll: (...call) => edition.getAll(...call),
    getFirst: (...call) => edition.getFirst(...call),
  };
  await resolveTypedReference(connection, 's 1 Kite Act', null);
  edition = createTestLibrary([{ id: 'kite', title: 'Kite Act', sections: [{}] }], 2);

  expect((await resolveTypedReference(connection, 's 1 Kite Act', null)).targets).toHaveLength(1);
});

test('a name and a year select that edition', async () => {
  expect(await listTargets('CAMA 2020')).toEqual(['cama']);
});
