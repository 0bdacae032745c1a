import { exportDraft } from '@/lib/drafts/exportDraft';

import { createFakeSharing } from '../../support/fakes/fakeSharing';
import { getContentTemplate } from '../../support/seedDrafts';

let mockIsDocxEvaluated = false;

jest.mock('docx', () => {
  mockIsDocxEvaluated = true;
  return jest.requireActual('docx');
});

test('evaluates the docx package only when a Word file is exported', async () => {
  const template = getContentTemplate('will');
  const draft = { id: 'a', title: '', template, values: template.exampleValues };
  await exportDraft(createFakeSharing(), draft, 'pdf');
  expect(mockIsDocxEvaluated).toBe(false);
  await exportDraft(createFakeSharing(), draft, 'docx');
  expect(mockIsDocxEvaluated).toBe(true);
});
