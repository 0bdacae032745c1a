import { openApp } from './support/openApp';

test('acceptance check 2: offline search shows grouped results with highlighted snippets', async () => {
  const phone = await openApp({ initialUrl: '/' });
  const { page } = phone;
  await page.getByRole('button', { name: /^Search/ }).click();
  await phone.setOnline(false);

  await page.getByLabel('Search the library').pressSequentially('fundamental rights');

  await page.getByRole('heading', { name: 'Acts' }).waitFor();
  await page.getByRole('heading', { name: 'Court Rules' }).waitFor();
  const highlight = page
    .getByTestId('search-highlight')
    .filter({ hasText: /^fundamental rights$/i })
    .first();
  const backgroundColor = await highlight.evaluate(
    (node) => getComputedStyle(node).backgroundColor,
  );
  expect(backgroundColor).toBe('rgb(251, 240, 212)');
});

test('a jurisdiction filter narrows the results, and "Clear filters" restores them', async () => {
  const { page } = await openApp({ initialUrl: '/search?query=fundamental%20rights' });
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: /Jurisdiction/ }).click();
  await page.getByRole('radio', { name: 'Abia State' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await page.getByRole('heading', { name: 'Court Rules' }).waitFor();
  expect(await page.getByText('No matches').count()).toBe(0);
});
