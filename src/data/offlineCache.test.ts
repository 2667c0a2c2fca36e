import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { openOfflineCache } from './offlineCache';

test('past its size limit the cache drops the entry that was written longest ago', async () => {
  const storage = createMemoryStorage();
  const cache = await openOfflineCache(storage);
  for (const key of ['a', 'b', 'c', 'd', 'a', 'e']) {
    cache.write(key, 'x'.repeat(350_000));
  }
  const reopened = await openOfflineCache(storage);
  expect(['a', 'b', 'c', 'd', 'e'].filter(key => reopened.read(key))).toEqual(['a', 'c', 'd', 'e']);
});
