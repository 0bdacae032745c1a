import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../support/renderApp';
import { seedSavedItems } from '../../support/seedSavedItems';

const TITLE = 'Kite Flying Act 2020';
const NOTE_BODY = 'Raise this before the next hearing.';

function renderSaved(tab: string, documentId = 'kite-flying-act-2020', sectionNumber = '2') {
  return renderApp({
    initialUrl: `/saved?tab=${tab}`,
    seed: (userDatabase) => seedSavedItems(userDatabase, [[documentId, TITLE, sectionNumber]]),
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(50);
}

async function editNote(body: string) {
  await pressButton(/^Edit note/);
  fireEvent.changeText(await screen.findByLabelText('Your note'), body);
}

test.each(['favourites', 'bookmarks', 'notes', 'history'])(
  'Undo restores an item removed from %s',
  async (tab) => {
    await renderSaved(tab);
    await pressButton(/^Remove/);
    await screen.findByText(`No ${tab} yet`);
    await pressButton('Undo');
    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  },
);

test('opens a bookmark at its section', async () => {
  const app = await renderSaved('bookmarks');
  fireEvent.press(await screen.findByText(TITLE));
  expect(app.getSearchParams()).toMatchObject({ sectionId: 'kite-flying-act-2020/s-2' });
});

test('clears history after confirmation', async () => {
  await renderSaved('history');
  await pressButton('Clear history');
  await pressButton('Clear all');
  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

test('marks a bookmark whose section was removed', async () => {
  await renderSaved('bookmarks', 'kite-flying-act-2020', '99');
  expect(await screen.findByText('Item no longer available')).toBeOnTheScreen();
});

test('a note on a removed document stays editable', async () => {
  await renderSaved('notes', 'removed-act');
  await screen.findByText('Item no longer available');
  await editNote('Still mine.');
  await pressButton('Save note');
  expect(await screen.findByText('Still mine.')).toBeOnTheScreen();
});

test('saves a note of exactly 5000 characters', async () => {
  await renderSaved('notes');
  await editNote('ẹ'.repeat(5000));
  await pressButton('Save note');
  expect(await screen.findByText('ẹ'.repeat(5000))).toBeOnTheScreen();
});

test('rejects a note of 5001 characters without truncating it', async () => {
  await renderSaved('notes');
  await editNote('a'.repeat(5001));
  await pressButton('Save note');
  expect(await screen.findByText(/Shorten it to save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('a'.repeat(5001));
});

test('keeps the typed text when the save fails', async () => {
  const app = await renderSaved('notes');
  await editNote('Unsaved.');
  app.services.databases.getConnection('user.db').run.mockRejectedValueOnce(new Error('I/O error'));
  await pressButton('Save note');
  expect(app.getPathname()).toBe('/note');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Unsaved.');
});

test('keeps an edited note when the user declines to discard it', async () => {
  await renderSaved('notes');
  await editNote('Unsaved.');
  await pressButton('Back');
  await pressButton('Keep writing');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Unsaved.');
});

test('discards an edit after confirmation', async () => {
  await renderSaved('notes');
  await editNote('Unsaved.');
  await pressButton('Back');
  await pressButton('Discard');
  expect(await screen.findByText(NOTE_BODY)).toBeOnTheScreen();
});

test('Home lists the five most recently read items', async () => {
  await renderApp({
    seed: (userDatabase) =>
      seedSavedItems(
        userDatabase,
        [1, 2, 3, 4, 5, 6].map((number) => [`act-${number}`, `Act ${number}`, '1']),
      ),
  });
  expect(await screen.findAllByText(/^Act \d$/)).toHaveLength(5);
  expect(screen.queryByText('Act 6')).toBeNull();
});
