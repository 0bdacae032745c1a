import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

const TORTOISE_ID = 'tortoise-v-united-zeppelin-carriers-ltd-2012';
const TORTOISE = 'Tortoise & Ors v United Zeppelin Carriers Ltd';
const REVERSED_ID = 'united-zeppelin-carriers-ltd-v-tortoise-2009';
const HARE_ID = 'hare-v-attorney-general-of-cloud-state-2022';
const HARE = 'Hare v Attorney-General of Cloud State';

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

test('the name filter says when a case is not held', async () => {
  await renderApp({ initialUrl: '/library?category=cases' });

  fireEvent.changeText(
    await screen.findByLabelText('Name, appeal number or citation'),
    'Moth v Candle',
  );

  expect(await screen.findByText('Not in this library')).toBeOnTheScreen();
});

test('browses from a subject to a principle’s case, with the Supreme Court first', async () => {
  const app = await renderApp({ initialUrl: '/library?category=principles' });
  fireEvent.press(await screen.findByText('Air Travel'));
  fireEvent.press(await screen.findByText('Refreshments'));

  const principles = await screen.findAllByText(/^A carrier/);
  expect(principles[0]).toHaveTextContent(/must serve it warm/);
  fireEvent.press(principles[0]);

  expect(app.getPathname()).toBe(`/reader/${TORTOISE_ID}`);
});

test('a case shows its dissent, its obiter principle and the model-written label', async () => {
  await renderApp({ initialUrl: `/reader/${TORTOISE_ID}` });

  expect(await screen.findByText('Dissenting')).toBeOnTheScreen();
  expect(await screen.findByText('Obiter')).toBeOnTheScreen();
  expect(screen.getByText(/A model-written summary/)).toBeOnTheScreen();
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

test('a withheld judgment says why and offers no passage', async () => {
  await renderApp({ initialUrl: '/reader/fox-v-the-state-2023' });

  expect(await screen.findByText(/identifies a child/)).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'More on this topic' });
  expect(screen.queryByRole('button', { name: 'Read in judgment' })).toBeNull();
});

test.each([
  [HARE_ID, TORTOISE],
  [TORTOISE_ID, HARE],
])('the citator of %s lists %s', async (caseId, expectedName) => {
  await renderApp({ initialUrl: `/reader/${caseId}?sectionId=${caseId}/p-2` });

  await pressButton(`Read the citing passage: ${expectedName}`);

  expect(await screen.findByTestId('judgment-passage')).toHaveTextContent(/^We follow Tortoise/);
});

test('a section lists the cases that cite its edition', async () => {
  await renderApp({ initialUrl: '/reader/kite-flying-act-2020' });

  fireEvent.press(await screen.findByText('Cases that cite this section'));

  expect(await screen.findByText(HARE)).toBeOnTheScreen();
  expect(screen.queryByText(TORTOISE)).toBeNull();
});

test('Search opens a case from its citation', async () => {
  const app = await renderApp({ initialUrl: '/search?query=LPELR-90001' });

  fireEvent.press(await screen.findByText(TORTOISE));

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
