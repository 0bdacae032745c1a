import { cacheByContentVersion } from '@/lib/library/cacheByContentVersion';

import { createTestLibrary } from '../search/createTestLibrary';

const library = createTestLibrary([]);

test('shares one read between concurrent callers', async () => {
  const readValue = jest.fn(async () => 'directory');
  const getValue = cacheByContentVersion(readValue);
  await Promise.all([getValue(library), getValue(library)]);
  expect(readValue).toHaveBeenCalledTimes(1);
});

test('reads again after a failed read', async () => {
  const readValue = jest.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue('read');
  const getValue = cacheByContentVersion(readValue);
  await expect(getValue(library)).rejects.toThrow('Failed');
  expect(await getValue(library)).toBe('read');
});
