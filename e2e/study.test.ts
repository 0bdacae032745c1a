import { openApp } from './support/openApp';

test('acceptance check 5: an exam that expires after 3 answers marks 7 questions wrong', async () => {
  const phone = await openApp({ initialUrl: '/study', viewport: { width: 390, height: 4800 } });
  const { page } = phone;
  await page.getByRole('button', { name: /^Practice/ }).click();
  await phone.setOnline(false);
  await page.getByRole('radio', { name: 'Exam' }).click();
  await page.getByRole('button', { name: 'Start exam' }).click();
  for (const questionNumber of [1, 2, 3]) {
    await page.getByText(`Question ${questionNumber} of 10`).waitFor();
    await page.getByRole('radio', { name: /A logbook entry/ }).click();
    await page.getByRole('button', { name: 'Next' }).click();
  }

  await page.clock.setFixedTime(Date.now() + 720_000);

  await page.getByText('3 out of 10').waitFor();
  await page.getByRole('radio', { name: 'Wrong (7)' }).click();
  await page.getByRole('heading', { name: 'Question 10' }).waitFor();
  expect(await page.getByText('Wrong: not answered').count()).toBe(7);
});

test('a mock is left, resumed and submitted with a result for each course', async () => {
  const { page } = await openApp({ initialUrl: '/study' });
  const clickButton = (name) => page.getByRole('button', { name }).first().click();
  await clickButton(/^Bar Finals mock/);
  await clickButton('Start mock');
  await page.getByRole('radio', { name: /A logbook entry/ }).click();
  await clickButton(/^Leave$/);
  await clickButton('Leave exam');
  await clickButton(/^Resume: Bar Finals mock.*1 of 100 answered/);
  await clickButton('All questions');
  await clickButton('Question 100, not answered');
  await clickButton(/^Submit$/);
  await clickButton('Submit and see result');

  await page.getByText('1 out of 100').waitFor();
  expect(await page.getByText(/of 20 correct/).count()).toBe(5);
});
