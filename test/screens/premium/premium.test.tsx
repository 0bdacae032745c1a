import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import { advanceTime, renderApp } from '../../support/renderApp';
import { seedPremium } from '../../support/seedPremium';

const CONFIRMED = { status: 200, body: { premium: true } };

test('acceptance check 6: a free user sees the lock panel and cannot ask', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Assistant' }));

  expect(await screen.findByRole('button', { name: 'Upgrade to Premium' })).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText('Ask a question')).toBeNull();
});

test('shows the lock panel to a free user who follows a deep link', async () => {
  await renderApp({ initialUrl: '/assistant' });

  expect(await screen.findByText('The assistant is part of Premium')).toBeOnTheScreen();
});

test('shows a labelled advert to a free user', async () => {
  await renderApp();

  expect(await screen.findByText('Advert')).toBeOnTheScreen();
});

test('shows no advert to a Premium user', async () => {
  await renderApp({ seed: seedPremium });
  await screen.findByText('Recently read');
  await advanceTime(100);

  expect(screen.queryByText('Advert')).toBeNull();
});

test('confirms at the next launch a purchase whose check failed', async () => {
  const app = await renderApp({ initialUrl: '/premium', isOnline: true });
  fireEvent.press(await screen.findByRole('button', { name: 'Upgrade for ₦5,000' }));
  await screen.findByText(/waiting to be confirmed/);
  app.services.backend.sendRequest.mockResolvedValue(CONFIRMED);

  await app.restartApp('/premium');

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('says so when purchases are unavailable', async () => {
  const services = createTestServices();
  services.billing.getPrice.mockResolvedValue(null);

  await renderApp({ services, initialUrl: '/premium' });

  expect(await screen.findByText(/can’t be bought in this version/)).toBeOnTheScreen();
});

test('reports a purchase that the store fails', async () => {
  const { services } = await renderApp({ initialUrl: '/premium' });
  services.billing.purchase.mockRejectedValueOnce(new Error('declined'));

  fireEvent.press(await screen.findByRole('button', { name: 'Upgrade for ₦5,000' }));

  expect(await screen.findByText(/store couldn’t complete/)).toBeOnTheScreen();
});
