import fs from 'node:fs';
import path from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';

import { saveSettings } from '@/lib/settings/settings';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';
import { writeSafetyCopy } from '@/lib/userData/safetyCopy';

import { createTestServices } from '../../support/createTestServices';
import { renderApp } from '../../support/renderApp';

const SQLITE_PAGE_BYTES = 4096;

async function createPhone({ hasCopy }) {
  const services = createTestServices();
  const userDatabase = await openUserDatabase(services);
  await saveSettings(userDatabase, { disclaimerAccepted: true, homeState: 'Kano' });
  if (hasCopy) await writeSafetyCopy(userDatabase, services.contentFiles);
  await userDatabase.close();
  return services;
}

async function launchWithDamage(services, offset) {
  const filePath = path.join(services.disk.dataDirectory, 'user.db');
  fs.writeFileSync(
    filePath,
    fs.readFileSync(filePath).fill(0xff, offset, offset + SQLITE_PAGE_BYTES),
  );
  await renderApp({ services, isFirstRun: true, initialUrl: '/settings' });
}

test.each([0, SQLITE_PAGE_BYTES])(
  'restores the safety copy after damage at offset %i',
  async (offset) => {
    await launchWithDamage(await createPhone({ hasCopy: true }), offset);

    fireEvent.press(await screen.findByRole('button', { name: 'Restore the safety copy' }));

    expect(await screen.findByText('Kano State')).toBeOnTheScreen();
  },
);

test('keeps the damaged file when the user starts again', async () => {
  const services = await createPhone({ hasCopy: false });
  await launchWithDamage(services, 0);

  fireEvent.press(await screen.findByRole('button', { name: 'Start again' }));

  await screen.findByRole('button', { name: 'I understand' });
  expect(await services.contentFiles.listFiles()).toContainEqual(
    expect.stringContaining('damaged'),
  );
});

test('deletes the safety copy with the user data', async () => {
  const services = await createPhone({ hasCopy: true });
  await renderApp({ services, initialUrl: '/settings' });

  fireEvent.press(await screen.findByText('Delete my data'));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete everything' }));

  await screen.findByText('Your data has been deleted.');
  expect(await services.contentFiles.listFiles()).not.toContain('user.db.copy');
});
