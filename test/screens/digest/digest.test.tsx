import { fireEvent, screen, within } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { advanceTime, renderApp } from '../../support/renderApp';

test('opens the source of today’s item in the Reader', async () => {
  const app = await renderApp();

  fireEvent.press(await screen.findByTestId('digest-item'));

  expect(app.getPathname()).toMatch(/^\/reader\//);
});

test('Past week starts with today’s item', async () => {
  await renderApp();
  const [todayText] = within(await screen.findByTestId('digest-item')).getAllByText(/\w/);
  const expectedText = todayText.props.children;

  fireEvent.press(screen.getByRole('button', { name: 'Past week' }));

  expect(await screen.findByRole('button', { name: /^Today/ })).toHaveTextContent(expectedText, {
    exact: false,
  });
});

test('Past week lists today and the seven days before it', async () => {
  await renderApp({ initialUrl: '/digest' });

  expect(
    await screen.findAllByRole('button', { name: /^(Today|Yesterday|\w+day, )/ }),
  ).toHaveLength(8);
});

test('advances by one day at midnight while it is open', async () => {
  await renderApp({ initialUrl: '/digest' });
  await screen.findByText('Yesterday');
  const yesterday = new Date();
  yesterday.setDate(yesterday.getDate() - 1);
  const expectedLabel = format(yesterday, 'EEEE, d MMMM');
  expect(screen.queryByText(expectedLabel)).toBeNull();

  jest.setSystemTime(new Date().setHours(23, 59, 30));
  await advanceTime(2 * millisecondsInMinute);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
