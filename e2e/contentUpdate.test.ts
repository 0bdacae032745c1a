import { buildNextEdition, REMOVED_DOCUMENT_ID } from '../test/support/buildNextEdition';
import { openApp } from './support/openApp';
import { startBackend } from './support/startBackend';

let backend;

beforeAll(async () => {
  backend = await startBackend({
    kind: 'postgres',
    editionDirectories: [buildNextEdition().directory],
  });
});
afterAll(() => backend?.stop());

async function installUpdateWithBookmark(documentId) {
  const phone = await openApp({
    backend,
    initialUrl: '/settings',
    seed: (userDatabase) =>
      userDatabase.run(
        `INSERT INTO bookmarks (id, document_type, document_id, title, section_id, section_label, created_at)
         VALUES ('bookmark-1', 'act', ?, 'Saved Act', ?, 'Section 1', 1)`,
        [documentId, `${documentId}/s-1`],
      ),
  });
  const { page } = phone;
  await page.getByRole('button', { name: 'Check for content update' }).click();
  await page.getByRole('button', { name: /^Download \d+ MB/ }).click();
  await page.getByText('Your library has been updated.').waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Saved', exact: true }).click();
  await page.getByText('Bookmarks').click();
  return page;
}

test('a bookmark opens the same provision after an update', async () => {
  const page = await installUpdateWithBookmark('kite-flying-act-2020');

  await page.getByText('Kite Flying Act 2020').click();

  await page.waitForURL(/reader/);
  expect(new URL(page.url()).searchParams.get('sectionId')).toBe('kite-flying-act-2020/s-1');
});

test('a bookmark of a removed instrument says that it is no longer available', async () => {
  const page = await installUpdateWithBookmark(REMOVED_DOCUMENT_ID);

  const row = page.getByText('Item no longer available');
  await row.waitFor();
  expect(await row.count()).toBe(1);
});

test('keeps the library and says so when the server is unreachable', async () => {
  const { page, setOnline } = await openApp({ backend, initialUrl: '/settings' });
  await setOnline(false);

  await page.getByRole('button', { name: 'Check for content update' }).click();

  expect(await page.getByText(/couldn’t connect/).textContent()).toContain(
    'Your library is unchanged.',
  );
});
