import { fireEvent, screen } from '@testing-library/react-native';

import { COLORS_BY_SCHEME } from '@/theme';

import { advanceTime, renderApp } from '../../support/renderApp';
import { seedSavedItems } from '../../support/seedSavedItems';

const AIRSHIP_ID = 'airship-passengers-act-2001';
const LONG_ACT_ID = 'long-voyages-act-2015';

const buildUrl = (documentId: string, slug: string, query = '') =>
  `/reader/${documentId}?sectionId=${documentId}/${slug}${query}`;

async function findFirstRow() {
  const [firstRow] = await screen.findAllByTestId('reader-row');
  return firstRow;
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(300);
  await advanceTime(50);
}

test('opens on the requested section of an 870-section Act', async () => {
  await renderApp({ initialUrl: buildUrl(LONG_ACT_ID, 's-647') });
  expect(await findFirstRow()).toHaveTextContent('Section 647Waypoint 647');
});

test('opens on the requested subsection', async () => {
  await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-1', '&pinpoint=(2)(b)') });
  expect(await findFirstRow()).toHaveTextContent(/a fair hearing/);
});

test('shows the opening words of the subsection above a requested paragraph', async () => {
  await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-1', '&pinpoint=(2)(b)') });
  expect(await findFirstRow()).toHaveTextContent(/^Opening words.*\(2\).+…\(b\)/);
});

test('shows no opening words above a requested subsection that has none', async () => {
  await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-1', '&pinpoint=(2)') });
  expect(await findFirstRow()).toHaveTextContent(/^\(2\)/);
});

test('opens on a search match that is far from the heading', async () => {
  await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-1', '&highlight=thunderstorm') });
  expect(await findFirstRow()).toHaveTextContent(/^Provided that/);
});

test('highlights a search match', async () => {
  await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-1', '&highlight=thunderstorm') });
  expect(await screen.findByText('thunderstorm')).toHaveStyle({
    backgroundColor: COLORS_BY_SCHEME.light.warningContainer,
  });
});

test.each([
  [buildUrl(AIRSHIP_ID, 's-99'), /That section is no longer available/],
  [`/reader/${AIRSHIP_ID}?sectionId=${LONG_ACT_ID}/s-1`, /That section is no longer available/],
  [buildUrl(AIRSHIP_ID, 's-1', '&pinpoint=(9)'), /Section 1 has no \(9\)/],
  ['/reader/removed-act', /Item no longer available/],
  ['/reader/moonlight-markets-act-2023', /doesn’t hold the text/],
  ['/reader/talking-drums-act-1975', /undated\. Incomplete\. Has scanning errors/],
  ['/reader/airship-passengers-amendment-act-2010', /Taken from a bill/],
])('%s states the gap', async (initialUrl, expectedMessage) => {
  await renderApp({ initialUrl });
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('shows a known fault at the section that it names, and at no other', async () => {
  await renderApp({ initialUrl: buildUrl('talking-drums-act-1975', 's-1') });
  expect(await screen.findByText('Section 1 may have lost a word.')).toBeOnTheScreen();
  expect(await findFirstRow()).toHaveTextContent(/^Section 1.*may have lost a word/);
});

test('Details lists the known faults of the copy', async () => {
  await renderApp({ initialUrl: '/reader/talking-drums-act-1975' });
  await pressControl('Details');
  expect(await screen.findByText('The Schedule is missing from this copy.')).toBeOnTheScreen();
});

test('links a repealed Act to its repealing section', async () => {
  const app = await renderApp({ initialUrl: '/reader/kite-flying-act-1990' });
  await pressControl('Details');
  await pressControl('Read the repealing section');
  expect(app.getSearchParams()).toMatchObject({ sectionId: 'kite-flying-act-2020/s-3' });
});

test('opens the official source from the verify footer', async () => {
  const { services } = await renderApp({ initialUrl: buildUrl(LONG_ACT_ID, 's-870') });
  await pressControl('Fictional Gazette Office');
  expect(services.device.openUrl).toHaveBeenCalledWith('https://gazette.example/');
});

test.each([
  [LONG_ACT_ID, 'S. 731', /Section 731/, /^Section 731/],
  [LONG_ACT_ID, '731(2)', /Section 731/, /^\(2\)/],
  ['lagos-lantern-court-2019', 'o5 r2', /Order 5 Rule 2/, /Order 5 Rule 2/],
  [AIRSHIP_ID, 'TICKETS', /Section 2A/, /^Section 2A/],
])('in %s, Contents goes to "%s"', async (documentId, input, entryName, expectedText) => {
  await renderApp({ initialUrl: `/reader/${documentId}` });
  await pressControl('Contents');
  await typeText('Go to section', input);
  await pressControl(entryName);
  expect(await findFirstRow()).toHaveTextContent(expectedText);
});

test('Contents reports a section number that does not exist', async () => {
  await renderApp({ initialUrl: `/reader/${LONG_ACT_ID}` });
  await pressControl('Contents');
  await typeText('Go to section', '871');
  expect(await screen.findByText('Section 871 not found')).toBeOnTheScreen();
});

test('Find counts the matches and wraps from the first to the last', async () => {
  await renderApp({ initialUrl: `/reader/${LONG_ACT_ID}` });
  await pressControl('Find');
  await typeText('Find in document', 'in the logb');
  await screen.findByText(/^1 of 870/);
  await pressControl('Previous match');
  expect(await screen.findByText('870 of 870 · Section 870')).toBeOnTheScreen();
  expect(await findFirstRow()).toHaveTextContent(/waypoint 870/);
});

test('Find starts at the reading position', async () => {
  await renderApp({ initialUrl: buildUrl(LONG_ACT_ID, 's-400') });
  await pressControl('Find');
  await typeText('Find in document', 'logbook');
  await screen.findByText(/^400 of 870/);
  await pressControl('Next match');
  expect(await findFirstRow()).toHaveTextContent(/waypoint 401/);
});

test('previews a cross-reference and opens its target', async () => {
  const app = await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-2') });
  await pressControl(/section 1/, 'link');
  expect(await screen.findByText(/a seat beside a window/)).toBeOnTheScreen();
  await pressControl('Open Section 1');
  expect(app.getSearchParams()).toMatchObject({ sectionId: `${AIRSHIP_ID}/s-1` });
});

test('copies a subsection with its opening words, citation and status', async () => {
  const { services } = await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-1') });
  await pressControl('Cite');
  await pressControl('(2)(b)', 'radio');
  await pressControl('Copy text and citation');
  expect(services.device.copyText).toHaveBeenCalledWith(
    expect.stringMatching(
      /^“\(2\) A passenger is entitled to—\n…\n {4}\(b\) a fair hearing.*”\n\nSection 1\(2\)\(b\) of the Airship Passengers Act 2001.* \[Amended\./s,
    ),
  );
});

test('resumes at the last section after a restart', async () => {
  const app = await renderApp({ initialUrl: buildUrl(LONG_ACT_ID, 's-512') });
  await findFirstRow();
  await advanceTime(1000);
  await app.restartApp(`/reader/${LONG_ACT_ID}`);
  expect(await findFirstRow()).toHaveTextContent('Section 512Waypoint 512');
});

test('a bookmark on the current section appears in Saved', async () => {
  const app = await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-2a') });
  await findFirstRow();
  await pressControl('Bookmark', 'switch');
  await app.restartApp('/saved?tab=bookmarks');
  expect(await screen.findByText('Electronic tickets')).toBeOnTheScreen();
});

test('Favourite toggles on and off', async () => {
  await renderApp({ initialUrl: `/reader/${AIRSHIP_ID}` });
  await pressControl('Favourite', 'switch');
  expect(screen.getByRole('switch', { name: 'Favourite' })).toBeChecked();
  await pressControl('Favourite', 'switch');
  expect(screen.getByRole('switch', { name: 'Favourite' })).not.toBeChecked();
});

test('a saved note appears below its section', async () => {
  await renderApp({ initialUrl: buildUrl(AIRSHIP_ID, 's-2a') });
  await findFirstRow();
  await pressControl('Note');
  await typeText('Your note', 'Ask for the ticket.');
  await pressControl('Save note');
  expect(await screen.findByText('Ask for the ticket.')).toBeOnTheScreen();
});

test('a note can be deleted from its editor', async () => {
  await renderApp({
    initialUrl: buildUrl(AIRSHIP_ID, 's-2'),
    seed: (userDatabase) => seedSavedItems(userDatabase, [[AIRSHIP_ID, 'Airship Act', '2']]),
  });
  await pressControl(/Your note/);
  await pressControl('Delete');
  await screen.findByText('Note deleted');
  await findFirstRow();
  expect(screen.queryByText('Your note')).toBeNull();
});

test('acceptance check 12: dark theme and 140% text persist after a restart', async () => {
  const url = buildUrl(AIRSHIP_ID, 's-2a');
  const app = await renderApp({ initialUrl: url });
  await pressControl('Text size');
  await pressControl('Dark', 'radio');
  for (let step = 0; step < 4; step++) await pressControl('Larger text');
  await app.restartApp(url);
  expect(await screen.findByText(/A ticket produced by a computer/)).toHaveStyle({
    color: COLORS_BY_SCHEME.dark.text,
    fontSize: 17 * 1.4,
  });
});
