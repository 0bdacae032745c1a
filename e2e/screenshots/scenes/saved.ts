import { seedSavedItems } from '../../../test/support/seedSavedItems';
import type { Scene } from '../scene';

const seed: Scene['seed'] = (userDatabase) =>
  seedSavedItems(userDatabase, [
    ['constitution-1999', 'Constitution 1999', '36'],
    ['cama-1990', 'CAMA 1990', '18'],
    ['removed-act', 'Removed Act 1970', '2'],
  ]);

export const scenes: Scene[] = [
  ...['favourites', 'bookmarks', 'notes', 'history'].map((tab): Scene => ({
    name: tab,
    url: `/saved?tab=${tab}`,
    seed,
    prepare: (page) => page.getByText('Item no longer available').last().waitFor(),
  })),
  {
    name: 'empty',
    url: '/saved',
    prepare: (page) => page.getByText('No favourites yet').waitFor(),
  },
  {
    name: 'note-editor',
    url: '/note?documentId=constitution-1999&noteId=record-0',
    seed,
    prepare: (page) => page.getByLabel('Your note').waitFor(),
  },
];
