import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

test('finds a term by a prefix typed without case or accents', async () => {
  await renderApp({ initialUrl: '/library?category=dictionary' });
  await screen.findByText('Tether right');

  fireEvent.changeText(screen.getByLabelText('Find a term'), ' ASE w');

  await waitFor(() => expect(screen.queryByText('Tether right')).toBeNull());
  expect(screen.getByText('Àṣẹ̀ wind')).toBeOnTheScreen();
});

test('labels a written definition as model-written', async () => {
  await renderApp({ initialUrl: '/library?category=dictionary' });

  fireEvent.press(await screen.findByText('Tether right'));

  expect(await screen.findByText('Model-written, not an authority')).toBeOnTheScreen();
});

test('shows terms in Search', async () => {
  await renderApp({ initialUrl: '/search?query=breeze' });

  expect(await screen.findByText('Àṣẹ̀ wind')).toBeOnTheScreen();
});
