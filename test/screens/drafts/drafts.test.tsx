import type { Template } from '@contracts/templates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveDraft } from '@/lib/drafts/drafts';
import type { SqlDatabase } from '@/services/types';

import { readDocx } from '../../support/readDocx';
import { advanceTime, renderApp } from '../../support/renderApp';

const NOTICE_URL = '/drafts/edit?templateId=notice-to-land';
const MOTION_URL = '/drafts/edit?templateId=kite-motion';
const MY_DRAFTS_URL = '/drafts?view=saved';
const AUTOSAVE_WAIT_MS = 1000;

const REMOVED_TEMPLATE: Template = {
  id: 'balloon-permit',
  title: 'Permit',
  category: 'Balloons',
  summary: 'Is not in the library.',
  guidance: [],
  sources: [],
  isLargePrint: false,
  fields: [{ key: 'pilot', label: 'Pilot', type: 'text', isRequired: true, group: 'Permit' }],
  body: '{{pilot}} may ascend.',
  exampleValues: {},
};

function seedDraft(userDatabase: SqlDatabase) {
  return saveDraft(
    userDatabase,
    { id: 'a', title: '', template: REMOVED_TEMPLATE, values: { pilot: 'Chidi' } },
    0,
  );
}

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(AUTOSAVE_WAIT_MS);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

const COMPLETE_NOTICE = {
  'Field owner': 'Bello & Sons <Nig> Ltd',
  Flyer: 'Ada',
  'Counsel’s name': 'Wale Cloud',
};

test('acceptance check 3: an empty required field blocks the PDF until it is filled', async () => {
  const { services } = await renderApp({ initialUrl: '/drafts' });
  fireEvent.press(await screen.findByText('Notice to Land a Kite'));
  await fillFields({ ...COMPLETE_NOTICE, Flyer: '   ' });
  await pressButton('Export PDF');
  await screen.findByText('Fill this in to export.');
  expect(screen.getByLabelText('Flyer').props.accessibilityHint).toBe('Fill this in to export.');
  expect(services.sharing.sharePdf).not.toHaveBeenCalled();

  await fillFields({ Flyer: 'Ada' });
  expect(screen.queryByText('Fill this in to export.')).toBeNull();
  await pressButton('Export PDF');
  await waitFor(() => expect(services.sharing.sharePdf).toHaveBeenCalledTimes(1));
  expect(services.sharing.sharePdf.mock.lastCall?.[0]).toMatchObject({
    fileName: 'Notice to Land a Kite.pdf',
    html: expect.stringContaining('Bello &amp; Sons &lt;Nig&gt; Ltd requires <b>Ada</b>'),
  });
});

test('acceptance check 4: a saved draft survives a restart, and is gone once deleted', async () => {
  const app = await renderApp({ initialUrl: NOTICE_URL });
  await fillFields({ ...COMPLETE_NOTICE, 'Draft title': 'Ada’s notice' });
  app.services.datePicker.openDialog.mockResolvedValueOnce('2027-07-31');
  await pressButton(/^Landing date/);
  await screen.findByText('31/07/2027');
  await pressButton('Save');
  await screen.findByText('Draft saved');

  await app.restartApp(MY_DRAFTS_URL);
  fireEvent.press(await screen.findByText('Ada’s notice'));
  expect(await screen.findByLabelText('Field owner')).toHaveDisplayValue('Bello & Sons <Nig> Ltd');
  expect(screen.getByLabelText('Landing date: 31/07/2027')).toBeTruthy();

  await pressButton('Back');
  await pressButton('Actions for Ada’s notice');
  await pressButton('Delete');
  await screen.findByText('No drafts yet');
  await app.restartApp(MY_DRAFTS_URL);
  await screen.findByText('No drafts yet');
});

test('saves the last keystroke when the editor closes at once', async () => {
  await renderApp({ initialUrl: '/drafts' });
  fireEvent.press(await screen.findByText('Notice to Land a Kite'));
  fireEvent.changeText(await screen.findByLabelText('Draft title'), 'Quick');
  await pressButton('Back');
  fireEvent.press(await screen.findByRole('radio', { name: 'My drafts' }));
  expect(await screen.findByText('Quick')).toBeTruthy();
});

test('opening a template without typing creates no draft', async () => {
  const app = await renderApp({ initialUrl: MOTION_URL });
  await screen.findByLabelText('Prayer');
  await advanceTime(AUTOSAVE_WAIT_MS);
  await app.restartApp(MY_DRAFTS_URL);
  expect(await screen.findByText('No drafts yet')).toBeTruthy();
});

test('exports a Word file with an optional clause', async () => {
  const { services } = await renderApp({ initialUrl: NOTICE_URL });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'A fee is owed' }));
  await fillFields({ ...COMPLETE_NOTICE, Fee: '₦1,500' });
  await pressButton('Export Word');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled(), { timeout: 20_000 });
  const { bytes } = services.sharing.shareFile.mock.lastCall![0];
  expect(readDocx(bytes).paragraphs).toContain(
    'You owe ₦1,500.00 (One Thousand, Five Hundred Naira).',
  );
});

test('a failed export shows a toast and keeps the draft', async () => {
  const app = await renderApp({ initialUrl: NOTICE_URL });
  await fillFields(COMPLETE_NOTICE);
  app.services.sharing.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Export PDF');
  await screen.findByText(/wasn’t exported.*storage is full/);
  await app.restartApp(MY_DRAFTS_URL);
  expect(await screen.findByText('Notice to Land a Kite')).toBeTruthy();
});

test('asks before leaving changes that could not be saved', async () => {
  const { services } = await renderApp({ initialUrl: NOTICE_URL });
  await screen.findByLabelText('Flyer');
  services.databases.getConnection('user.db').run.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await fillFields({ Flyer: 'Ada' });
  await screen.findByText('Changes not saved');
  await pressButton('Back');
  expect(await screen.findByText('Leave without saving?')).toBeTruthy();
});

test('prefills counsel’s name from the first draft that gave it', async () => {
  const app = await renderApp({ initialUrl: NOTICE_URL });
  await fillFields(COMPLETE_NOTICE);
  await app.restartApp(NOTICE_URL);
  await fillFields({ 'Counsel’s name': 'A colleague' });
  await app.restartApp(NOTICE_URL);
  expect(await screen.findByLabelText('Counsel’s name')).toHaveDisplayValue('Wale Cloud');
});

test('prefills the details saved on the counsel screen', async () => {
  const app = await renderApp({ initialUrl: '/drafts/counsel' });
  await fillFields({ 'Counsel’s name': 'Ngozi Eze' });
  await pressButton('Save details');
  await screen.findByText('Details saved');
  await app.restartApp(NOTICE_URL);
  expect(await screen.findByLabelText('Counsel’s name')).toHaveDisplayValue('Ngozi Eze');
});

test('reuses another draft’s caption and nothing else', async () => {
  const app = await renderApp({ initialUrl: MOTION_URL });
  await pressButton('Add flyer');
  await fillFields({ 'Flyer 1': 'Ada', 'Flyer 2': 'Bola', Prayer: 'Fair weather' });
  await app.restartApp(MOTION_URL);
  await pressButton('Reuse a caption');
  fireEvent.press(await screen.findByText('Ada'));
  expect(await screen.findByLabelText('Flyer 2')).toHaveDisplayValue('Bola');
  expect(screen.getByLabelText('Prayer')).toHaveDisplayValue('');
});

describe('a list of two items', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: MOTION_URL });
    await pressButton('Add prayer');
    await fillFields({ 'Prayer 1': 'First', 'Prayer 2': 'Second' });
  });

  test('moves an item up', async () => {
    await pressButton('Move Prayer 2 up');
    expect(screen.getByLabelText('Prayer 1')).toHaveDisplayValue('Second');
  });

  test('removes an item', async () => {
    await pressButton('Remove Prayer 1');
    expect(screen.getByLabelText('Prayer')).toHaveDisplayValue('Second');
  });

  test('restores a removed item at its index', async () => {
    await pressButton('Remove Prayer 1');
    await pressButton('Undo');
    expect(screen.getByLabelText('Prayer 1')).toHaveDisplayValue('First');
  });
});

test('opens a draft whose template is no longer in the library', async () => {
  await renderApp({ initialUrl: MY_DRAFTS_URL, seed: seedDraft });
  fireEvent.press(await screen.findByText('Permit'));
  expect(await screen.findByLabelText('Pilot')).toHaveDisplayValue('Chidi');
  expect(screen.getByText('Chidi may ascend.')).toBeTruthy();
});

test('duplicates a draft', async () => {
  await renderApp({ initialUrl: MY_DRAFTS_URL, seed: seedDraft });
  await pressButton('Actions for Permit');
  await pressButton('Duplicate');
  expect(await screen.findByText('Permit (copy)')).toBeTruthy();
});

test('undoes the deletion of a draft', async () => {
  await renderApp({ initialUrl: MY_DRAFTS_URL, seed: seedDraft });
  await pressButton('Actions for Permit');
  await pressButton('Delete');
  await screen.findByText('No drafts yet');
  await pressButton('Undo');
  expect(await screen.findByRole('button', { name: 'Actions for Permit' })).toBeTruthy();
});

test('lists a damaged draft and explains why it does not open', async () => {
  await renderApp({
    initialUrl: MY_DRAFTS_URL,
    seed: (userDatabase) =>
      userDatabase.run(`INSERT INTO drafts VALUES ('a', 'Broken', '{', '{}', 0, 0)`),
  });
  fireEvent.press(await screen.findByText('Broken'));
  expect(await screen.findByText('This draft is damaged and can’t be opened.')).toBeTruthy();
});

test('names the parts of the worked example', async () => {
  await renderApp({ initialUrl: NOTICE_URL });
  await pressButton('Worked example');
  expect(await screen.findByText(/Bola Meadow requires/)).toBeTruthy();
  expect(screen.getByText('Signature block')).toBeTruthy();
});

test('opens the provision that a template follows', async () => {
  const app = await renderApp({ initialUrl: NOTICE_URL });
  await pressButton('Rules and notes');
  fireEvent.press(await screen.findByText(/^Section 1, /));
  await waitFor(() => expect(app.getPathname()).toBe('/reader/kite-flying-act-2020'));
});
