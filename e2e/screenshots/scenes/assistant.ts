import type { Page } from 'playwright-core';

import { seedPremium } from '../../../test/support/seedPremium';
import { stubBridgeCalls, suspendBridgeCalls } from '../interceptBridge';
import type { Scene } from '../scene';
import { createTextScene } from '../sceneFactories';

const ARREST_QUESTION = 'Can the police arrest my brother in my place?';
const INDEX_SQL_FRAGMENT = 'assistant_phrases';

const getInput = (page: Page) => page.getByPlaceholder('Ask a question');

async function submitQuestion(page: Page, question: string) {
  await getInput(page).fill(question);
  await getInput(page).press('Enter');
}

async function askQuestions(page: Page, questions: string[]) {
  for (const [index, question] of questions.entries()) {
    await submitQuestion(page, question);
    await page
      .getByText(/^This is not legal advice/)
      .nth(index)
      .waitFor();
  }
}

function createScene(name: string, prepare: Scene['prepare']): Scene {
  return { name, url: '/assistant', seed: seedPremium, prepare };
}

function createAnswerScene(name: string, ...questions: string[]): Scene {
  return createScene(name, (page) => askQuestions(page, questions));
}

export const scenes: Scene[] = [
  createScene('empty', (page) => getInput(page).waitFor()),
  createAnswerScene('answer', ARREST_QUESTION),
  createAnswerScene(
    'second-answer',
    'Is a bounced cheque a crime?',
    'How much notice must my landlord give me in Lagos?',
  ),
  createAnswerScene('principle', 'What did the court decide in Madukolu v Nkemdilim?'),
  createAnswerScene('repealed', 'Can an arbitral award be set aside?'),
  createScene('case-not-held', async (page) => {
    await askQuestions(page, ['What was held in Donoghue v Stevenson?']);
    await page.getByText('That case is not in this library.').waitFor();
  }),
  createScene('earlier-subsection', async (page) => {
    await askQuestions(page, ['can presidents tenure be extended because of war']);
    await page.getByText('Earlier in the same provision').first().scrollIntoViewIfNeeded();
  }),
  createScene('expanded', async (page) => {
    await askQuestions(page, [ARREST_QUESTION]);
    await page.getByRole('button', { name: /^Show \d related passage/ }).click();
  }),
  createScene('declined', async (page) => {
    await askQuestions(page, ['What is the speed limit in Germany?']);
    await page.getByText('or search for:').waitFor();
  }),
  createScene('too-long', async (page) => {
    await getInput(page).fill(`${ARREST_QUESTION} `.repeat(12));
    await page.getByText(/^Shorten your question/).waitFor();
  }),
  createScene('loading', async (page) => {
    await suspendBridgeCalls(page, INDEX_SQL_FRAGMENT);
    await submitQuestion(page, ARREST_QUESTION);
    await page.getByRole('progressbar').first().waitFor();
  }),
  createScene('error', async (page) => {
    await stubBridgeCalls(page, INDEX_SQL_FRAGMENT, { error: 'disk I/O error' });
    await submitQuestion(page, ARREST_QUESTION);
    await page.getByRole('heading', { name: 'That didn’t load' }).waitFor();
  }),
  createTextScene('in-brief', '/reader/labour-act-1971?sectionId=labour-act-1971/s-54', 'In brief'),
];
