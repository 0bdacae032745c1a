import { seedPremium } from '../../../test/support/seedPremium';
import type { Scene } from '../scene';

function createScene(name: string, questions: string[], finalText = 'Assistant'): Scene {
  return {
    name,
    url: '/assistant',
    seed: seedPremium,
    async prepare(page) {
      const input = page.getByPlaceholder('Ask a question');
      await input.waitFor();
      for (const [index, question] of questions.entries()) {
        await input.fill(question);
        await input.press('Enter');
        await page
          .getByText(/^This is not legal advice/)
          .nth(index)
          .waitFor();
      }
      await page.getByText(finalText).first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createScene('empty', []),
  createScene('answer', ['Can the police arrest my brother in my place?']),
  createScene('second-answer', [
    'Is a bounced cheque a crime?',
    'How much notice must my landlord give me in Lagos?',
  ]),
  createScene('principle', ['What did the court decide in Madukolu v Nkemdilim?']),
  createScene('repealed', ['Can an arbitral award be set aside?']),
  createScene('declined', ['What is the speed limit in Germany?'], 'or search for:'),
  {
    name: 'in-brief',
    url: '/reader/labour-act-1971?sectionId=labour-act-1971/s-54',
    prepare: (page) => page.getByText('In brief').first().waitFor(),
  },
];
