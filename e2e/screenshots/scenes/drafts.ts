import type { Page } from 'playwright-core';

import { seedExampleDraft } from '../../../test/support/seedDrafts';
import type { Scene } from '../scene';

const MOTION_URL = '/drafts/edit?templateId=motion-on-notice';

const seed: Scene['seed'] = async (userDatabase) => {
  await seedExampleDraft(userDatabase, 'bill-of-charges');
  await seedExampleDraft(userDatabase, 'statement-of-claim', {
    title: 'Okonkwo v Harbour Foods: claim',
  });
  await seedExampleDraft(userDatabase, 'notice-to-quit', {
    title:
      'Notice to the occupiers of Flat 3, 18 Sample Road, Yaba, on behalf of the estate of the late Chief Ọ̀ṣunlana and the other members of the family',
    values: { tenant: '', arrears: '1.500' },
  });
};

function pressAndWait(buttonName: string, expectedText: string) {
  return async (page: Page) => {
    await page.getByRole('button', { name: buttonName }).click();
    await page.getByText(expectedText).last().waitFor();
  };
}

function scrollToLabel(label: string) {
  return (page: Page) =>
    page.getByLabel(label, { exact: true }).evaluate((view) => view.scrollIntoView());
}

export const scenes: Scene[] = [
  {
    name: 'templates',
    url: '/drafts',
    prepare: (page) => page.getByText('Writ of Summons').waitFor(),
  },
  {
    name: 'my-drafts',
    url: '/drafts?view=saved',
    seed,
    prepare: (page) => page.getByText('Bill of Charges').waitFor(),
  },
  {
    name: 'empty',
    url: '/drafts?view=saved',
    prepare: (page) => page.getByText('No drafts yet').waitFor(),
  },
  { name: 'new', url: MOTION_URL, prepare: (page) => page.getByLabel('Draft title').waitFor() },
  {
    name: 'blocked',
    url: '/drafts/edit?draftId=notice-to-quit',
    seed,
    prepare: pressAndWait('Export PDF', 'Fill this in'),
  },
  {
    name: 'lists',
    url: '/drafts/edit?draftId=statement-of-claim',
    seed,
    prepare: scrollToLabel('Material facts'),
  },
  { name: 'preview', url: MOTION_URL, prepare: pressAndWait('Go to preview', 'Preview') },
  { name: 'example', url: MOTION_URL, prepare: pressAndWait('Worked example', 'are invented') },
  {
    name: 'notes',
    url: MOTION_URL,
    prepare: pressAndWait('Rules and notes', 'This template follows'),
  },
  {
    name: 'captions',
    url: MOTION_URL,
    seed,
    prepare: pressAndWait('Reuse a caption', 'Harbour Foods: claim'),
  },
  { name: 'counsel', url: '/drafts/counsel', prepare: (page) => page.getByLabel('Firm').waitFor() },
];
