import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { seedSavedItems } from '../../support/seedSavedItems';

const TORTOISE_ID = 'tortoise-v-united-zeppelin-carriers-ltd-2012';
const TORTOISE_NAME = 'Tortoise & Ors v United Zeppelin Carriers Ltd';
const REVERSED_ID = 'united-zeppelin-carriers-ltd-v-tortoise-2009';
const HARE_ID = 'hare-v-attorney-general-of-cloud-state-2022';
const HARE_NAME = 'Hare v Attorney-General of Cloud State';

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
}

test.each([
  ['Court', 'Court of Appeal', '2 cases, newest first'],
  ['Year', '2012', '1 case, newest first'],
  ['Subject', 'Pastimes', '2 cases, newest first'],
])('filters the cases by %s', async (filter, option, expectedCaption) => {
  await renderApp({ initialUrl: '/library?category=cases' });
  await screen.findByText('4 cases, newest first');

  await pressButton(filter);
  fireEvent.press(await screen.findByRole('radio', { name: option }));

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

test.each([
  ['Moth v Candle', 'Not in this library'],
  ['Har v Attorney-General', /^No exact match/],
  ['Fox v State (2023) 1 NWLR (Pt. 9999) 1', /can’t confirm that citation/],
])('the name filter answers "%s" with %s', async (input, expectedText) => {
  await renderApp({ initialUrl: '/library?category=cases' });

  fireEvent.changeText(await screen.findByLabelText('Name, appeal number or citation'), input);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a topic lists the Supreme Court first', async () => {
  await renderApp({ initialUrl: '/principles/air-travel/refreshments' });

  expect((await screen.findAllByText(/^A carrier/))[0]).toHaveTextContent(/must serve it warm/);
});

test('browses from a subject to a principle’s case', async () => {
  const app = await renderApp({ initialUrl: '/library?category=principles' });
  fireEvent.press(await screen.findByText('Air Travel'));
  fireEvent.press(await screen.findByText('Refreshments'));

  fireEvent.press(await screen.findByText(/must serve it warm/));

  expect(app.getPathname()).toBe(`/reader/${TORTOISE_ID}`);
});

test.each([
  ['its dissenting judge', 'Dissenting'],
  ['that a principle is obiter', 'Obiter'],
  ['that it is model-written', /A model-written summary/],
])('a case shows %s', async (_description, expectedText) => {
  await renderApp({ initialUrl: `/reader/${TORTOISE_ID}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a case without a report citation says so', async () => {
  await renderApp({ initialUrl: `/reader/${REVERSED_ID}` });

  expect(await screen.findByText('Our source gives no citation')).toBeOnTheScreen();
});

test('a judgment with a dissent says so at any passage', async () => {
  await renderApp({ initialUrl: `/judgment/${TORTOISE_ID}?firstLine=66&lastLine=66` });

  expect(await screen.findByText(/dissented\. Check whose opinion/)).toBeOnTheScreen();
});

test('Saved warns that a favourite case was reversed', async () => {
  await renderApp({
    initialUrl: '/saved',
    seed: (userDatabase) => seedSavedItems(userDatabase, [[REVERSED_ID, 'Zeppelin', '1']]),
  });

  expect(await screen.findByText('Reversed on appeal')).toBeOnTheScreen();
});

test('a principle names the former law that it rests on', async () => {
  await renderApp({ initialUrl: `/reader/${HARE_ID}` });

  expect(await screen.findByText('Rests on former law: Twine Ordinance')).toBeOnTheScreen();
});

test.each([
  `/reader/${REVERSED_ID}?sectionId=${REVERSED_ID}/p-1`,
  `/judgment/${REVERSED_ID}`,
  '/principles/air-travel/refreshments',
  '/library?category=cases',
  '/search?query=temperature',
])('%s warns that the case was reversed', async (initialUrl) => {
  await renderApp({ initialUrl });

  expect((await screen.findAllByText(/^Reversed on appeal/))[0]).toBeOnTheScreen();
});

test('a copied citation carries the reversal', async () => {
  const app = await renderApp({ initialUrl: `/reader/${REVERSED_ID}` });
  await screen.findByText('Facts');

  await pressButton('Cite');
  await pressButton('Copy citation');

  await screen.findByText('Copied');
  expect(app.services.device.copyText).toHaveBeenCalledWith(
    'United Zeppelin Carriers Ltd v Tortoise & Ors (CA/L/7/2008, Court of Appeal, 1 June 2009) [Reversed on appeal]',
  );
});

test('Read in judgment opens at the supporting passage', async () => {
  await renderApp({ initialUrl: `/reader/${TORTOISE_ID}?sectionId=${TORTOISE_ID}/p-1` });

  await pressButton('Read in judgment');

  expect(await screen.findByTestId('judgment-passage')).toHaveTextContent(
    /^A carrier who promises cocoa/,
  );
});

test('a withheld judgment says why', async () => {
  await renderApp({ initialUrl: '/reader/fox-v-the-state-2023' });

  expect(await screen.findByText(/identifies a child/)).toBeOnTheScreen();
});

test('a withheld judgment offers no passage', async () => {
  await renderApp({ initialUrl: '/reader/fox-v-the-state-2023' });

  await screen.findByRole('button', { name: 'More on this topic' });
  expect(screen.queryByRole('button', { name: 'Read in judgment' })).toBeNull();
});

test.each([
  [HARE_ID, TORTOISE_NAME],
  [TORTOISE_ID, HARE_NAME],
])('the citator of %s lists %s', async (caseId, expectedName) => {
  await renderApp({ initialUrl: `/reader/${caseId}?sectionId=${caseId}/p-2` });

  await pressButton(`Read the citing passage: ${expectedName}`);

  expect(await screen.findByTestId('judgment-passage')).toHaveTextContent(/^We follow Tortoise/);
});

test('a section lists the cases that cite its edition', async () => {
  await renderApp({ initialUrl: '/reader/kite-flying-act-2020' });

  fireEvent.press(await screen.findByText('Cases that cite this section'));

  expect(await screen.findByText(HARE_NAME)).toBeOnTheScreen();
  expect(screen.queryByText(TORTOISE_NAME)).toBeNull();
});

test('Search opens a case from its citation', async () => {
  const app = await renderApp({ initialUrl: '/search?query=LPELR-90001' });

  fireEvent.press(await screen.findByText(TORTOISE_NAME));

  expect(app.getPathname()).toBe(`/reader/${TORTOISE_ID}`);
});

test.each([
  ['/judgment/unknown?firstLine=x', 'Item no longer available'],
  ['/principles/unknown/unknown', 'No principles here'],
  ['/citations?relation=unknown', 'No citations found'],
])('%s shows an empty state', async (initialUrl, expectedText) => {
  await renderApp({ initialUrl });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
