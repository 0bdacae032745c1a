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

test('shows a statutory definition under its Act, with its scope', async () => {
  await renderApp({ initialUrl: '/library?category=dictionary' });

  fireEvent.press(await screen.findByText('Dawn'));

  expect(await screen.findByText('Section 3, Talking Drums Act 1975')).toBeOnTheScreen();
  expect(screen.getByText(/means the first crow of the imaginary cockerel/)).toBeOnTheScreen();
  expect(screen.getByText('“In this Act—”')).toBeOnTheScreen();
});

test('does not label a statutory definition as model-written', async () => {
  await renderApp({ initialUrl: '/reader/term-dawn' });
  await screen.findByText('Section 3, Talking Drums Act 1975');

  expect(screen.queryByText('Model-written, not an authority')).toBeNull();
});

test('opens the section that holds a statutory definition', async () => {
  const app = await renderApp({ initialUrl: '/reader/term-dawn' });

  fireEvent.press(await screen.findByText('Section 3, Talking Drums Act 1975'));

  await waitFor(() => expect(app.getPathname()).toBe('/reader/talking-drums-act-1975'));
  expect(app.getSearchParams()).toMatchObject({ sectionId: 'talking-drums-act-1975/s-3' });
});

test('shows terms in Search', async () => {
  await renderApp({ initialUrl: '/search?query=breeze' });

  expect(await screen.findByText('Àṣẹ̀ wind')).toBeOnTheScreen();
});
