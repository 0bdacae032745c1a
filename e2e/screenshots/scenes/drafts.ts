import type { Page } from 'playwright-core';

import { seedExampleDraft } from '../../../test/support/seedDrafts';
import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const MY_DRAFTS_URL = '/drafts?view=saved';
const MOTION_URL = '/drafts/edit?templateId=motion-on-notice';
const CLAIM_URL = '/drafts/edit?draftId=statement-of-claim';
const NOTICE_URL = '/drafts/edit?draftId=notice-to-quit';

const seed: Scene['seed'] = async (userDatabase) => {
  await seedExampleDraft(userDatabase, 'bill-of-charges');
  await seedExampleDraft(userDatabase, 'bail-application');
  await seedExampleDraft(userDatabase, 'statement-of-claim', {
    title: 'Okonkwo v Harbour Foods: claim',
  });
  await seedExampleDraft(userDatabase, 'notice-to-quit', {
    title:
      'Notice to the occupiers of Flat 3, 18 Sample Road, Yaba, on behalf of the estate of the late Chief Ọ̀ṣunlana and the other members of the Ọ̀ṣunlana family',
    values: { tenant: '', arrears: '1.500' },
  });
};

/** Every later write to `drafts` fails as it does on a full disk. */
const seedWriteFailure: Scene['seed'] = (userDatabase) =>
  userDatabase.run(
    "CREATE TRIGGER fail_write BEFORE INSERT ON drafts BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END",
  );

function clickAndWait(buttonName: string | RegExp, expectedText: string) {
  return async (page: Page) => {
    await page.getByRole('button', { name: buttonName }).first().click();
    await page.getByText(expectedText).last().waitFor();
  };
}

function fillAndWait(label: string, text: string, expectedText: string) {
  return async (page: Page) => {
    await page.getByLabel(label, { exact: true }).fill(text);
    await page.getByText(expectedText).waitFor();
  };
}

function scrollToLabel(label: string) {
  return (page: Page) =>
    page.getByLabel(label, { exact: true }).evaluate((view) => view.scrollIntoView());
}

const listScenes: Scene[] = [
  createTextScene('templates', '/drafts', 'Writ of Summons'),
  {
    name: 'no-matching-template',
    url: '/drafts',
    prepare: fillAndWait('Search templates', 'zebra', 'No matching template'),
  },
  ...createQueryStateScenes('templates', '/drafts', 'FROM templates ORDER BY'),
  { ...createTextScene('my-drafts', MY_DRAFTS_URL, 'Bill of Charges'), seed },
  createTextScene('empty', MY_DRAFTS_URL, 'No drafts yet'),
  {
    name: 'no-matching-draft',
    url: MY_DRAFTS_URL,
    seed,
    prepare: fillAndWait('Search my drafts', 'zebra', 'No matching draft'),
  },
  ...createQueryStateScenes('my-drafts', MY_DRAFTS_URL, 'AS templateTitle'),
  { name: 'actions', url: MY_DRAFTS_URL, seed, prepare: clickAndWait(/^Actions for/, 'Duplicate') },
  {
    name: 'deleted',
    url: MY_DRAFTS_URL,
    seed,
    async prepare(page) {
      await clickAndWait(/^Actions for/, 'Duplicate')(page);
      await clickAndWait('Delete', 'Draft deleted')(page);
    },
  },
];

const editorScenes: Scene[] = [
  createTextScene('new', MOTION_URL, 'Draft title'),
  { name: 'choice-sheet', url: MOTION_URL, prepare: clickAndWait(/^Court:/, 'Another court') },
  { name: 'blocked', url: NOTICE_URL, seed, prepare: clickAndWait('Export PDF', 'Fill this in') },
  { name: 'invalid-amount', url: NOTICE_URL, seed, prepare: scrollToLabel('Arrears of rent') },
  { name: 'parties', url: CLAIM_URL, seed, prepare: scrollToLabel('Claimants') },
  { name: 'lists', url: CLAIM_URL, seed, prepare: scrollToLabel('Material facts') },
  {
    name: 'compound-list',
    url: '/drafts/edit?draftId=bill-of-charges',
    seed,
    prepare: scrollToLabel('Professional fees'),
  },
  { name: 'preview', url: MOTION_URL, prepare: clickAndWait('Go to preview', 'Preview') },
  {
    name: 'preview-numbering',
    url: CLAIM_URL,
    seed,
    prepare: (page) => page.getByText('WHEREFORE').evaluate((view) => view.scrollIntoView()),
  },
  { name: 'example', url: MOTION_URL, prepare: clickAndWait('Worked example', 'are invented') },
  {
    name: 'notes',
    url: MOTION_URL,
    prepare: clickAndWait('Rules and notes', 'This template follows'),
  },
  {
    name: 'captions',
    url: MOTION_URL,
    seed,
    prepare: clickAndWait('Reuse a caption', 'Harbour Foods: claim'),
  },
  {
    name: 'no-captions',
    url: MOTION_URL,
    prepare: clickAndWait('Reuse a caption', 'No caption to reuse yet'),
  },
  {
    name: 'save-failed',
    url: MOTION_URL,
    seed: seedWriteFailure,
    prepare: fillAndWait('Draft title', 'Motion', 'Changes not saved'),
  },
  {
    name: 'leave-dialog',
    url: MOTION_URL,
    seed: seedWriteFailure,
    async prepare(page) {
      await fillAndWait('Draft title', 'Motion', 'Changes not saved')(page);
      await clickAndWait(/^Back$/, 'Leave without saving?')(page);
    },
  },
  createTextScene('missing', '/drafts/edit?draftId=unknown', 'Item no longer available'),
  {
    ...createTextScene('damaged', '/drafts/edit?draftId=a', 'This draft is damaged'),
    seed: (userDatabase) =>
      userDatabase.run("INSERT INTO drafts VALUES ('a', 'Motion', '{', '{}', 0, 0)"),
  },
  ...createQueryStateScenes('editor', MOTION_URL, 'SELECT definition FROM templates'),
];

export const scenes: Scene[] = [
  ...listScenes,
  ...editorScenes,
  createTextScene('counsel', '/drafts/counsel', 'Enrolment number'),
  ...createQueryStateScenes('counsel', '/drafts/counsel', 'FROM counsel_details'),
];
