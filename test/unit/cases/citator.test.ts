import path from 'node:path';

import Database from 'better-sqlite3';

import { findCaseCitations } from '../../../pipeline/cases/findCaseCitations';
import { findSectionCitations } from '../../../pipeline/cases/findSectionCitations';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

function createJudgment(id, name, year, texts = [], details = {}) {
  return {
    entry: {
      id,
      name,
      year,
      date: null,
      court: 'supreme',
      appealNumber: null,
      citations: [],
      ...details,
    },
    paragraphs: texts.map((text, index) => [index + 1, index + 1, text]),
  };
}

describe('cases', () => {
  const heldJudgments = [
    createJudgment('hare', 'Hare & Ors v Tortoise', 1990),
    createJudgment('owl', 'Owl v The State', 1995, [], {
      citations: ['(1995) 2 NWLR (Pt. 9001) 10'],
    }),
    createJudgment('fox', 'Fox v The State', 1996),
    createJudgment('moth', 'Moth v Candle', 1997, [], { court: 'appeal' }),
  ];
  const listTargets = (texts, year = 2010) =>
    findCaseCitations([...heldJudgments, createJudgment('citing', 'A v B', year, texts)]).map(
      ({ targetId }) => targetId,
    );

  test.each([
    ['See HARE & ORS. VS. TORTOISE (1990) 3 S.C. 12.', ['hare']],
    [
      'In Owl v. State (1995) 2 N.W.L.R. (Part 9001) 10 at 15; Moth v Candle (1998) 1 NWLR (Pt. 9100) 4',
      ['owl', 'moth'],
    ],
    ['Owl v. State (1995) 7 NWLR (Pt. 9006) 10', []],
    ['Fox v. State (1996) 1 NWLR (Pt. 9050) 3', []],
    ['Hare v. Tortoise (1984) 3 SC 12', []],
    ['Hare v. Tortoise (No. 2) (1990) 3 SC 12', []],
    ['Tortoise v. Hare (1990) 3 SC 12', []],
    ['Moth v. Candle (1998) 4 SCNJ 1', []],
    ['Hare v. Tortoise (supra)', []],
    ['Crow v. Pitcher (1995) 2 NWLR (Pt. 9001) 10', []],
  ])('%s links to %j', (text, expectedIds) => {
    expect(listTargets([text])).toEqual(expectedIds);
  });

  test('does not link by year when judgments cite two Parts for the name', () => {
    expect(
      listTargets([
        'Hare v Tortoise (1990) 1 NWLR (Pt. 901) 1',
        'Hare v Tortoise (1990) 6 NWLR (Pt. 906) 9',
      ]),
    ).toEqual([]);
  });

  test('does not link to a case decided later', () => {
    expect(listTargets(['Hare v Tortoise (1990) 3 SC 12'], 1989)).toEqual([]);
  });
});

describe('sections', () => {
  const QUOTATION =
    'A passenger whose fundamental rights under section 1 of this Act are infringed may complain';

  function listLinks(...judgments) {
    const database = new Database(path.join(getFixtureLibraryDirectory(), 'library.db'), {
      readonly: true,
    });
    const passages = findSectionCitations(
      database,
      judgments.map(([year, ...texts]) => createJudgment(String(year), 'A v B', year, texts)),
    );
    database.close();
    return passages.map(({ caseId, targetId }) => `${caseId} ${targetId}`);
  }

  test('links a section of an edition that the words name', () => {
    expect(listLinks([2022, 'See section 1(2) of the Kite Flying Act, 2020.'])).toEqual([
      '2022 kite-flying-act-2020/s-1',
    ]);
  });

  test.each([
    [2022, 'section 2 of the Kite Flying Act'],
    [2022, 'section 2 of the Kite Flying Act 1979'],
    [2010, 'section 2 of the Kite Flying Act 2020'],
    [2022, 'section 1(9) of the Kite Flying Act 2020'],
    [2022, 'section 2 of the Kite Flying Act 2020 of England'],
    [2022, 'section 2 of the Act'],
    [2010, 'section 2 of the Airship Passengers Act 2001'],
  ])('links nothing for a judgment of %i that cites %s', (year, text) => {
    expect(listLinks([year, text])).toEqual([]);
  });

  test('links a revised Act only from the year in which a judgment quotes its present numbering', () => {
    const citation = 'Section 2 of the Airship Passengers Act provides:';
    expect(listLinks([2003, citation], [2008, citation, QUOTATION], [2015, citation])).toEqual([
      '2008 airship-passengers-act-2001/s-2',
      '2015 airship-passengers-act-2001/s-2',
    ]);
  });
});
