import { fireEvent, screen } from '@testing-library/react-native';

import { recordRecentSearch } from '@/lib/saved/recentSearches';

import { renderApp } from '../../support/renderApp';

const RIGHTS_RESULT = /Section 1 · Fundamental rights of passengers/;

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByLabelText('Search the library'), query);
}

test('acceptance check 2: offline search shows grouped results with highlighted snippets', async () => {
  await renderApp({ initialUrl: '/search', isOnline: false });

  await typeQuery('fundamental rights');

  expect(await screen.findByRole('heading', { name: 'Acts' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Court Rules' })).toBeOnTheScreen();
  expect(screen.getByText(/Every passenger keeps the fundamental rights/)).toBeOnTheScreen();
  const highlights = screen.getAllByTestId('search-highlight').map((node) => node.props.children);
  expect(highlights).toContain('fundamental rights');
});

test('going back from the Reader restores the query and its results', async () => {
  const app = await renderApp({ initialUrl: '/search' });
  await typeQuery('fundamental rights');
  fireEvent.press(await screen.findByText(RIGHTS_RESULT));
  expect(app.getPathname()).toBe('/reader/airship-passengers-act-2001');

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByDisplayValue('fundamental rights')).toBeOnTheScreen();
  expect(screen.getByText(RIGHTS_RESULT)).toBeOnTheScreen();
});

test('a typed reference shows the words of its paragraph', async () => {
  await renderApp({ initialUrl: '/search?query=s1(2)(b)%20APA' });

  expect(await screen.findByText(/^Section 1\(2\)\(b\)/)).toBeOnTheScreen();
  expect(
    screen.getByText(/entitled to—\s\(b\) a fair hearing before being put ashore; and$/),
  ).toBeOnTheScreen();
});

test('a provision that does not exist is reported', async () => {
  await renderApp({ initialUrl: '/search?query=s%2099%20APA' });

  expect(await screen.findByText('Section 99 not found')).toBeOnTheScreen();
});

test('a repealed Act is marked in the results', async () => {
  await renderApp({ initialUrl: '/search?query=kite%20flying%201990' });

  expect(await screen.findAllByText('Repealed')).not.toHaveLength(0);
});

test('exact phrase mode drops a match in another word order', async () => {
  await renderApp({ initialUrl: '/search?query=rights%20fundamental' });
  await screen.findByText(RIGHTS_RESULT);

  fireEvent.press(screen.getByRole('radio', { name: 'Exact phrase' }));

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('"No matches" clears the filters', async () => {
  await renderApp({ initialUrl: '/search?query=fundamental%20rights&jurisdiction=Kano' });

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText(RIGHTS_RESULT)).toBeOnTheScreen();
});

test('a reference that the filters exclude offers to clear them', async () => {
  await renderApp({ initialUrl: '/search?query=s1%20APA&jurisdiction=Kano' });

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText(RIGHTS_RESULT)).toBeOnTheScreen();
});

test('a suggested spelling is searched only when it is pressed', async () => {
  await renderApp({ initialUrl: '/search?query=passanger' });
  await screen.findByText('No matches');

  fireEvent.press(screen.getByRole('button', { name: 'passenger' }));

  expect(await screen.findByRole('heading', { name: 'Acts' })).toBeOnTheScreen();
});

test('a case that is not held links to the list of cases', async () => {
  const app = await renderApp({ initialUrl: '/search?query=Nobody%20v%20Noone' });

  fireEvent.press(await screen.findByText('Browse the cases we hold'));

  expect(app.getPathname()).toBe('/library');
});

test('the filter sheet rejects a reversed year range', async () => {
  await renderApp({ initialUrl: '/search?query=kite&fromYear=2020' });
  fireEvent.press(await screen.findByRole('button', { name: 'Filters · 1' }));

  fireEvent.changeText(await screen.findByLabelText('To year'), '1990');
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));

  expect(await screen.findByText('This is before the first year.')).toBeOnTheScreen();
});

test('"See all" lists one group with its count', async () => {
  await renderApp({ initialUrl: '/search?query=passenger' });

  fireEvent.press(await screen.findByRole('button', { name: /See all \d+ in Acts/ }));

  expect(await screen.findByText(/^Acts · \d+ matches$/)).toBeOnTheScreen();
});

test('a submitted query is a recent search after a restart', async () => {
  const app = await renderApp({ initialUrl: '/search?query=thunderstorm' });
  fireEvent(await screen.findByLabelText('Search the library'), 'submitEditing');
  await screen.findByRole('heading', { name: 'Acts' });

  await app.restartApp('/search');

  expect(await screen.findByText('thunderstorm')).toBeOnTheScreen();
});

test('a recent search runs again when it is pressed', async () => {
  await renderApp({
    initialUrl: '/search',
    seed: (userDatabase) => recordRecentSearch(userDatabase, 'fundamental rights'),
  });

  fireEvent.press(await screen.findByText('fundamental rights'));

  expect(await screen.findByText(RIGHTS_RESULT)).toBeOnTheScreen();
});

test('a quoted provision carries the known fault of its copy', async () => {
  await renderApp({ initialUrl: '/search' });

  await typeQuery('section 1 Talking Drums Act');

  expect(await screen.findByText('Section 1 may have lost a word.')).toBeOnTheScreen();
});
