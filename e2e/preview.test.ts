import { saveSettings } from '@/lib/settings/settings';

import { openApp } from './support/openApp';

test('two browser contexts keep separate data', async () => {
  const darkPhone = await openApp({
    initialUrl: '/settings',
    seed: (userDatabase) => saveSettings(userDatabase, { theme: 'dark' }),
  });
  const otherPhone = await openApp({ initialUrl: '/settings' });

  expect(await darkPhone.page.getByRole('radio', { name: 'Dark' }).isChecked()).toBe(true);
  expect(await otherPhone.page.getByRole('radio', { name: 'Dark' }).isChecked()).toBe(false);
});

test('the preview keeps content below a phone-sized status bar', async () => {
  const { page } = await openApp({ initialUrl: '/settings' });
  const heading = page.getByRole('heading', { name: 'Settings' });

  expect((await heading.boundingBox())?.y).toBeGreaterThanOrEqual(47);
});

test('a shared file becomes a download', async () => {
  const phone = await openApp({ initialUrl: '/settings' });

  const { bytes } = await phone.captureSharedFile(() =>
    phone.page.getByText('Export my data').click(),
  );

  expect(JSON.parse(bytes.toString())).toEqual(expect.any(Object));
});
