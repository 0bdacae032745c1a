import { openApp } from './support/openApp';

test('acceptance check 1: a fresh offline install opens Home with the digest and lists Acts A–Z', async () => {
  const { page, setOnline, externalUrls } = await openApp({ isFirstRun: true });
  await setOnline(false);

  await page.getByRole('button', { name: 'I understand' }).click();
  await page.getByRole('heading', { name: 'Today’s digest' }).waitFor();
  expect(await page.getByTestId('digest-item').textContent()).toMatch(/\w{3} .*\./);
  await page.getByRole('button', { name: 'Acts', exact: true }).click();
  await page.getByText('Talking Drums Act').waitFor();

  const letters = await page.getByRole('heading', { name: /^[A-Z]$/ }).allTextContents();
  expect(letters).toEqual(['A', 'K', 'L', 'M', 'T']);
  expect(externalUrls).toEqual([]);
});

test('scrolls the Acts to the letter that is tapped', async () => {
  const { page } = await openApp({ initialUrl: '/library', viewport: { width: 320, height: 568 } });
  const letterBar = page.getByRole('slider', { name: 'Jump to letter' });

  await letterBar.getByText('T').click({ force: true });

  const lastAct = page.getByText('Talking Drums Act');
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().bottom < innerHeight,
    await lastAct.elementHandle(),
  );
  expect((await lastAct.boundingBox()).y).toBeLessThan(568);
});
