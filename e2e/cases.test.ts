import { openApp } from './support/openApp';

const CASE_ID = 'tortoise-v-united-zeppelin-carriers-ltd-2012';

test('keeps the supporting passage at the top while earlier paragraphs load', async () => {
  const { page } = await openApp({ initialUrl: `/reader/${CASE_ID}?sectionId=${CASE_ID}/p-1` });

  await page.getByRole('button', { name: 'Read in judgment' }).first().click();

  await page.getByText('cloud number 50 ').waitFor();
  const passageBox = await page.getByTestId('judgment-passage').boundingBox();
  const noticeBox = await page.getByText(/dissented\. Check whose opinion/).boundingBox();
  const distanceBelowNotice = passageBox.y - (noticeBox.y + noticeBox.height);
  expect(distanceBelowNotice).toBeGreaterThanOrEqual(0);
  expect(distanceBelowNotice).toBeLessThan(20);
});

test('finds a phrase far from the opening passage', async () => {
  const { page } = await openApp({ initialUrl: `/judgment/${CASE_ID}?firstLine=66&lastLine=66` });

  await page.getByRole('button', { name: 'Find' }).click();
  await page.getByLabel('Find in judgment').fill('ogbeni tortoise');

  await page.getByText('1 of 1').waitFor();
  const { y } = await page.getByText('Ọ̀gbẹ́ni Tortoise', { exact: true }).boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(page.viewportSize().height);
});
