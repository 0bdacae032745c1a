import { listReusableCaptions } from '@/lib/drafts/captions';
import { listDrafts } from '@/lib/drafts/drafts';
import { openDraft } from '@/lib/drafts/openDraft';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';
import { getContentTemplate, seedExampleDraft } from '../../support/seedDrafts';

async function seedDatabase(templateIds: string[], values = {}) {
  const userDatabase = await openUserDatabase(createTestServices());
  for (const templateId of templateIds)
    await seedExampleDraft(userDatabase, templateId, { values });
  return userDatabase;
}

function createDraft(templateId: string) {
  return { id: 'new', title: '', template: getContentTemplate(templateId), values: {} };
}

test.each([
  ['motion-on-notice', {}, 'Adaeze Okonkwo v Harbour Foods Limited'],
  ['bail-application', {}, 'Commissioner of Police v Emeka Obi'],
  ['motion-on-notice', { defendants: [{ item: ' ' }] }, null],
  ['will', {}, null],
])('lists the parties of %s with %j', async (templateId, values, expectedParties) => {
  const userDatabase = await seedDatabase([templateId], values);

  expect(await listDrafts(userDatabase)).toMatchObject([{ parties: expectedParties }]);
});

test('offers one caption for a suit, with the persons to be served from its motion', async () => {
  const serviceAddresses = [{ item: 'The Defendants' }];
  const userDatabase = await seedDatabase(['motion-on-notice', 'affidavit-in-support'], {
    side: 'first',
    serviceAddresses,
  });

  const captions = await listReusableCaptions(userDatabase, createDraft('written-address'));

  expect(captions).toMatchObject([{ values: { serviceAddresses } }]);
});

test('offers no criminal caption to a civil process', async () => {
  const userDatabase = await seedDatabase(['bail-application']);

  expect(await listReusableCaptions(userDatabase, createDraft('written-address'))).toEqual([]);
});

test('does not restore a cleared detail of counsel from an older draft', async () => {
  const userDatabase = await seedDatabase(['will']);

  const openedDraft = await openDraft({ library: userDatabase, userDatabase }, { draftId: 'will' });

  expect(openedDraft?.unsavedCounselKeys).toEqual([]);
});
