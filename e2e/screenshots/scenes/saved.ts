import { seedSavedItems } from '../../../test/support/seedSavedItems';
import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const TABS = ['favourites', 'bookmarks', 'notes', 'history'];
const NEW_NOTE_URL = '/note?documentId=constitution-1999&sectionId=constitution-1999/s-36';
const LONG_TITLE_ID =
  'treaty-on-mutual-legal-assitance-in-criminal-matters-between-the-government-of-t-2004';

const seed: Scene['seed'] = (userDatabase) =>
  seedSavedItems(userDatabase, [
    ['constitution-1999', 'Constitution 1999', '36'],
    ['cama-1990', 'CAMA 1990', '18'],
    ['removed-act', 'Removed Act 1970', '2'],
  ]);

export const scenes: Scene[] = [
  ...TABS.map((tab): Scene => ({
    name: tab,
    url: `/saved?tab=${tab}`,
    seed,
    prepare: (page) => page.getByText('Item no longer available').last().waitFor(),
  })),
  {
    name: 'note-editor',
    url: '/note?documentId=constitution-1999&noteId=record-0',
    seed,
    prepare: (page) => page.getByLabel('Your note').waitFor(),
  },
  ...TABS.map((tab) => createTextScene(`${tab}-empty`, `/saved?tab=${tab}`, `No ${tab} yet`)),
  ...createQueryStateScenes('favourites', '/saved', 'FROM favourites'),
  {
    ...createTextScene('long-title', '/saved?tab=notes', /^Treaty on Mutual/),
    seed: (userDatabase) => seedSavedItems(userDatabase, [[LONG_TITLE_ID, 'Treaty', '1']]),
  },
  {
    ...createTextScene('reversed-case', '/saved', 'Reversed on appeal'),
    seed: (userDatabase) =>
      seedSavedItems(userDatabase, [['adava-v-the-state-2002', 'Adava', '1']]),
  },
  {
    name: 'removed',
    url: '/saved?tab=bookmarks',
    seed,
    async prepare(page) {
      await page.getByRole('button', { name: /^Remove CAMA/ }).click();
      await page.getByText('Undo').waitFor();
    },
  },
  {
    name: 'clear-history',
    url: '/saved?tab=history',
    seed,
    async prepare(page) {
      await page.getByRole('button', { name: 'Clear history' }).click();
      await page.getByText('Clear your history?').waitFor();
    },
  },
  createTextScene('note-new', NEW_NOTE_URL, 'Your note'),
  {
    name: 'note-too-long',
    url: NEW_NOTE_URL,
    async prepare(page) {
      await page.getByLabel('Your note').fill('Raise this before the next hearing. '.repeat(140));
      await page.getByRole('button', { name: 'Save note' }).click();
      await page.getByText(/Shorten it to save/).waitFor();
    },
  },
  {
    name: 'note-discard',
    url: '/saved?tab=notes',
    seed,
    async prepare(page) {
      await page.getByRole('button', { name: /^Edit note on CAMA/ }).click();
      await page.getByLabel('Your note').fill('Ask for the file.');
      await page.getByRole('button', { name: 'Back' }).last().click();
      await page.getByText('Discard your changes?').waitFor();
    },
  },
  createTextScene('note-unavailable', '/note?documentId=removed-act', 'Item no longer available'),
];
