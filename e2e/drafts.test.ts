import { readDocx } from '../test/support/readDocx';
import { seedExampleDraft } from '../test/support/seedDrafts';
import { openApp } from './support/openApp';

test('acceptance check 3: export is blocked and scrolls to the empty field, then produces a PDF', async () => {
  const phone = await openApp({
    initialUrl: '/drafts/edit?draftId=tenancy-agreement',
    seed: (userDatabase) =>
      seedExampleDraft(userDatabase, 'tenancy-agreement', { values: { state: '' } }),
  });
  const { page } = phone;
  const exportButton = page.getByRole('button', { name: 'Export PDF' });
  const emptyField = page.getByLabel('State whose law governs');
  await emptyField.waitFor();
  await phone.setOnline(false);
  await exportButton.click();
  await page.getByText('Fill this in to export.').waitFor();
  await page.waitForFunction(
    (field) => field!.getBoundingClientRect().top > 56 && field!.getBoundingClientRect().top < 200,
    await emptyField.elementHandle(),
  );

  await emptyField.fill('Oyo State');
  const { fileName, bytes } = await phone.captureSharedFile(() => exportButton.click());
  expect(fileName).toBe('Tenancy Agreement.pdf');
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('acceptance check 4: a draft survives a restart with its values, and is gone once deleted', async () => {
  const { page, restartApp } = await openApp({ initialUrl: '/drafts' });
  await page.getByText('Notice to Land a Kite').click();
  await page.getByLabel('Draft title').fill('Ada’s notice');
  await page.getByLabel('Field owner').fill('Folake Ọ̀ṣunlana');
  await page.getByLabel(/^Landing date/).click();
  await page.getByLabel('Date picker').fill('2027-07-31');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Draft saved').waitFor();

  await restartApp('/drafts?view=saved');
  await page.getByText('Ada’s notice').click();
  expect(await page.getByLabel('Field owner').inputValue()).toBe('Folake Ọ̀ṣunlana');
  await page.getByLabel('Landing date: 31/07/2027').waitFor();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByLabel('Actions for Ada’s notice').click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByText('No drafts yet').waitFor();
  await restartApp('/drafts?view=saved');
  await page.getByText('No drafts yet').waitFor();
});

test('the preview and the Word file show what was typed', async () => {
  const { page, captureSharedFile } = await openApp({
    initialUrl: '/drafts/edit?draftId=notice-to-quit',
    seed: (userDatabase) => seedExampleDraft(userDatabase, 'notice-to-quit'),
  });
  await page.getByLabel('Tenant', { exact: true }).fill('Bello & Sons <Nig> Ltd');
  await page.getByLabel('Document preview').getByText('Bello & Sons <Nig> Ltd').waitFor();
  const { bytes } = await captureSharedFile(() =>
    page.getByRole('button', { name: 'Export Word' }).click(),
  );
  expect(readDocx(bytes).paragraphs.join('\n')).toContain('To: Bello & Sons <Nig> Ltd');
});
