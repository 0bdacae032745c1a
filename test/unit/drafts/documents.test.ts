import type { DraftValues } from '@contracts/templates';
import fc from 'fast-check';

import { buildFileName } from '@/lib/drafts/exportDraft';
import { renderDraft, validateDraft } from '@/lib/drafts/renderDraft';
import { writeDocx } from '@/lib/drafts/writeDocx';
import { writeHtml } from '@/lib/drafts/writeHtml';

import { readDocx } from '../../support/readDocx';
import { getContentTemplate } from '../../support/seedDrafts';

function renderExample(templateId: string, values: DraftValues = {}) {
  const template = getContentTemplate(templateId);
  return renderDraft(template, { ...template.exampleValues, ...values }).document;
}

async function exportExample(templateId: string, values?: DraftValues) {
  const docx = readDocx(await writeDocx(renderExample(templateId, values), 'Title'));
  return { ...docx, text: docx.paragraphs.join('\n') };
}

function listErrorPaths(templateId: string, values: DraftValues) {
  const template = getContentTemplate(templateId);
  return validateDraft(template, { ...template.exampleValues, ...values }).map(({ path }) => path);
}

test.each(['Bello & Sons <Nig> Ltd', '{{landlord}}', '# **Ọ̀ṣun** :: ₦', '$& $1', '---'])(
  'keeps %s as text in the DOCX',
  async (item) => {
    expect(
      (await exportExample('affidavit-in-support', { facts: [{ item }] })).paragraphs,
    ).toContain(item.normalize('NFC'));
  },
);

test('escapes typed markup in the printed page', () => {
  const html = writeHtml(renderExample('notice-to-quit', { tenant: '<script>A & B' }), '</title>');
  expect(html).toContain('&lt;script&gt;A &amp; B');
  expect(html).toContain('<title>&lt;/title&gt;</title>');
});

test('removes control characters and keeps line breaks', async () => {
  const { paragraphs } = await exportExample('affidavit-in-support', {
    facts: [{ item: 'A\u0000\u001b\ud800b\r\nC\u000bD 😀' }],
  });
  expect(paragraphs).toContain('Ab\nC\nD 😀');
});

test('no typed text changes the structure of a document', () => {
  const listStyles = (item: string) =>
    renderExample('affidavit-in-support', { facts: [{ item }] }).blocks.map(({ style }) => style);
  const fragment = fc.constantFrom(
    '\n',
    '# ',
    '1. ',
    '+ ',
    '**',
    ' :: ',
    '{{',
    '}}',
    '---',
    '%',
    '@ ',
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      expect(listStyles(`${fragments.join('')}x`)).toEqual(listStyles('x'));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('shows an entered date as DD/MM/YYYY', async () => {
  const { text } = await exportExample('notice-to-quit', { quitDate: '2027-07-31' });
  expect(text).toContain('on 31/07/2027.');
});

test('spells out the date of the dating clause', async () => {
  const { text } = await exportExample('notice-to-quit', { date: '2027-03-05' });
  expect(text).toContain('Dated this 5th day of March, 2027.');
});

test.each<[DraftValues, string]>([
  [{ division: 'Ikeja judicial division' }, 'In the Ikeja Judicial Division\n'],
  [{ place: 'HOLDEN AT Ikeja' }, '\nHolden at Ikeja\n'],
  [{ deponentCapacity: 'I am the 1st Claimant' }, '\nI am the 1st Claimant, and'],
])('does not repeat the template’s words when %j includes them', async (values, expectedText) => {
  expect((await exportExample('affidavit-in-support', values)).text).toContain(expectedText);
});

test('keeps a value that consists only of the template’s words', async () => {
  const { text } = await exportExample('affidavit-in-support', { division: 'The' });
  expect(text).toContain('In the The Judicial Division');
});

test.each(['notice-to-quit', 'notice-of-intention-to-recover-possession', 'deed-of-assignment'])(
  '%s requires the governing State',
  (templateId) => expect(listErrorPaths(templateId, { state: '' })).toEqual(['state']),
);

test('cites no Lagos law in a notice for another State', async () => {
  const { text } = await exportExample('notice-to-quit', { state: 'Oyo State', tenancyLaw: '' });
  expect(text).toContain('in Oyo State, and this notice is given under the law that governs');
});

test('turns an unfilled optional placeholder into a blank line', async () => {
  expect((await exportExample('motion-on-notice', { suitNumber: ' ' })).text).toMatch(
    /SUIT NO: _{10,}/,
  );
});

test('cites the rules of the chosen court', async () => {
  const { text } = await exportExample('motion-on-notice', {
    court: 'federal',
    purpose: 'extension',
  });
  expect(text).toContain('Order 48 Rule 4 of the Federal High Court (Civil Procedure) Rules 2019');
});

test('uses the party names of the chosen court', async () => {
  const { text } = await exportExample('motion-on-notice', { court: 'federal' });
  expect(text).toContain('Plaintiff/Respondent');
});

test('totals a bill of charges', async () => {
  const fees = [{ workDate: '2027-01-04', work: 'Advice', amount: '₦100,000.10' }];
  const { text } = await exportExample('bill-of-charges', {
    fees,
    disbursements: [],
    tax: '0.20',
    paid: '40000',
  });
  expect(text).toContain('Balance: ₦60,000.30 (Sixty Thousand Naira, Thirty Kobo)');
});

test('restarts the numbering for the grounds of a motion', () => {
  const labels = renderExample('motion-on-notice').blocks.flatMap(
    ({ numbering }) => numbering?.label ?? [],
  );
  expect(labels).toEqual(['1.', '2.', '3.', '1.', '2.', '3.']);
});

test.each([
  ['an A4 page', '<w:pgSz w:w="11906" w:h="16838"'],
  ['named styles', '<w:pStyle w:val="Draft-title"/>'],
])('gives the DOCX %s', async (_description, expectedXml) => {
  expect((await exportExample('motion-on-notice')).readXml('document')).toContain(expectedXml);
});

test('puts the role of a party with a long name on its own line', async () => {
  const item = 'The Registered Trustees of the Riverside Traders Association';
  const { paragraphs } = await exportExample('statement-of-claim', { claimants: [{ item }] });
  expect(paragraphs).toContain(`${item}\nClaimant`);
});

test('gives the DOCX one Word list for each numbered list', async () => {
  const xml = (await exportExample('motion-on-notice')).readXml('document');
  expect(new Set(xml.match(/<w:numId w:val="\d+"/g)).size).toBe(2);
});

test.each<[string, DraftValues, string[]]>([
  ['only spaces', { tenant: ' \u200b\n' }, ['tenant']],
  ['an ambiguous optional amount', { arrears: '1.500' }, ['arrears']],
  ['an impossible date', { quitDate: '2027-02-30' }, ['quitDate']],
  ['text over the size limit', { premises: 'x'.repeat(20_001) }, ['premises']],
])('blocks the export for %s', (_description, values, expectedPaths) => {
  expect(listErrorPaths('notice-to-quit', values)).toEqual(expectedPaths);
});

test('requires a clause’s fields only while the clause is included', () => {
  expect(
    listErrorPaths('statement-of-defence', { hasCounterclaim: '', counterclaimFacts: [] }),
  ).toEqual([]);
  expect(listErrorPaths('statement-of-defence', { counterclaimFacts: [] })).toEqual([
    'counterclaimFacts.0.item',
  ]);
});

test('reports a half-filled list item and ignores an empty one', () => {
  expect(listErrorPaths('will', { executors: [{}, { name: 'Ada' }] })).toEqual([
    'executors.1.address',
  ]);
});

test.each([
  ['Motion FCT/HC/CV/12', 'Motion FCT-HC-CV-12.pdf'],
  ['../..', 'Draft.pdf'],
  ['x'.repeat(150), `${'x'.repeat(60)}.pdf`],
])('names the file for the title %s', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});
