import { seedPremium } from '../test/support/seedPremium';
import { openApp } from './support/openApp';

test('acceptance check 7: offline, an answer has numbered citations that open the Reader', async () => {
  const { page, setOnline } = await openApp({ initialUrl: '/assistant', seed: seedPremium });
  const input = page.getByPlaceholder('Ask a question');
  await input.fill('Do I need a permit to fly a kite?');
  await setOnline(false);

  await input.press('Enter');
  await page.getByText('This is not legal advice. Check the official source.').waitFor();
  await page.getByRole('link', { name: /^Citation 1: Section 1, Kite Flying Act 2020/ }).click();
  await page.getByText('In brief').waitFor();

  expect(page.url()).toContain('/reader/kite-flying-act-2020?sectionId=kite-flying-act-2020%2Fs-1');
});
