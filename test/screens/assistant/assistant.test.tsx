import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { seedPremium } from '../../support/seedPremium';

const openAssistant = () => renderApp({ initialUrl: '/assistant', seed: seedPremium });

async function askQuestion(question) {
  fireEvent.changeText(await screen.findByPlaceholderText('Ask a question'), question);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('acceptance check 7: an answer has numbered citations that open the Reader', async () => {
  const app = await openAssistant();

  await askQuestion('Do I need a permit to fly a kite?');

  expect(await screen.findByText(/Any person may fly a kite without a licence/)).toBeOnTheScreen();
  expect(screen.getByText(/^This is not legal advice/)).toBeOnTheScreen();
  fireEvent.press(
    screen.getByRole('link', { name: /^Citation 1: Section 1, Kite Flying Act 2020/ }),
  );
  expect(await screen.findByText('Freedom to fly a kite')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/reader/kite-flying-act-2020');
});

test('a declined question suggests terms that open Search', async () => {
  const app = await openAssistant();

  await askQuestion('How do I bake plantain bread?');

  expect(await screen.findByText('No supported answer found')).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: 'fair hearing' }));
  expect(await screen.findByDisplayValue('fair hearing')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/search');
});

test.each([
  ['repealed law', 'section 2 Kite Flying Act 1990', /^This law has been repealed/],
  ['a known fault of the copy', 'section 1 Talking Drums Act', 'Section 1 may have lost a word.'],
  ['the State of a rule', 'Time for service of a claim in Lagos', 'Lagos State only'],
])('labels %s', async (_, question, expectedLabel) => {
  await openAssistant();

  await askQuestion(question);

  expect((await screen.findAllByText(expectedLabel))[0]).toBeOnTheScreen();
});

test('a sample question is asked when pressed', async () => {
  await openAssistant();

  fireEvent.press(await screen.findByText('Is a bounced cheque a crime?'));

  expect(await screen.findByText(/^This is not legal advice/)).toBeOnTheScreen();
  expect(screen.queryByText('Ask in your own words')).toBeNull();
});

test('a question over the length limit is kept and not sent', async () => {
  await openAssistant();
  const question = 'x'.repeat(501);

  await askQuestion(question);

  expect(screen.getByText(/^Shorten your question to 500 characters/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(question)).toBeOnTheScreen();
});

test('the Reader shows a guide labelled as model-written', async () => {
  await renderApp({ initialUrl: '/reader/kite-flying-act-2020' });

  expect(await screen.findByText(/^You need no permit for a kite/)).toBeOnTheScreen();
  expect(screen.getByText('Model-written, not the law')).toBeOnTheScreen();
});
