import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

test('filters Acts by a short name', async () => {
  await renderApp({ initialUrl: '/library' });
  await screen.findByText('Airship Passengers Act');

  fireEvent.changeText(screen.getByLabelText('Filter by title'), ' lva ');

  await waitFor(() => expect(screen.queryByText('Airship Passengers Act')).toBeNull());
  expect(screen.getByText('Long Voyages Act')).toBeOnTheScreen();
});

test('says that a State’s rules are not held and lists no other State’s', async () => {
  await renderApp({ initialUrl: '/library?category=rules' });
  await screen.findByText(/Lantern/);

  fireEvent.press(screen.getByRole('button', { name: 'Jurisdiction' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Kano State/ }));

  expect(await screen.findByText(/no rules for Kano State/)).toBeOnTheScreen();
  expect(screen.queryByText(/Lantern/)).toBeNull();
});

test('names the jurisdictions whose rules are missing', async () => {
  await renderApp({ initialUrl: '/coverage' });

  const gaps = await screen.findByText(/We hold no rules for 36 jurisdictions/);

  expect(gaps).not.toHaveTextContent(/Lagos/);
});
