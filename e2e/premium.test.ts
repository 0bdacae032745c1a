import { openApp } from './support/openApp';
import { startBackend } from './support/startBackend';

test('acceptance check 6: a free user sees the lock panel and cannot ask', async () => {
  const { page } = await openApp();

  await page.getByRole('button', { name: 'Assistant', exact: true }).click();
  await page.getByRole('button', { name: 'Upgrade to Premium' }).waitFor();

  expect(await page.getByRole('textbox').count()).toBe(0);
});

test('a confirmed purchase turns Premium on, and it survives a restart', async () => {
  const backend = await startBackend({ kind: 'stand-in' });
  try {
    const { page, restartApp } = await openApp({ backend, initialUrl: '/premium' });
    await page.getByRole('button', { name: /^Upgrade for/ }).click();
    await page.getByRole('button', { name: 'Succeed' }).click();
    await page.getByText('You have Premium').waitFor();

    await restartApp('/settings');

    expect(await page.getByText(/^Premium is/).textContent()).toBe('Premium is on');
  } finally {
    await backend.stop();
  }
});
