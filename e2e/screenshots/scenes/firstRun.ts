import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'disclaimer',
    url: '/',
    isFirstRun: true,
    prepare: (page) => page.getByRole('button', { name: 'I understand' }).waitFor(),
  },
];
