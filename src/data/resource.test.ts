import { ApiError } from '@menkou/contract';
import { waitUntil } from '../../test/support/waitUntil';
import { createResource } from './resource';

function createControlledResource(initialData) {
  const requests = [];
  const fetchData = paging =>
    new Promise((resolve, reject) => requests.push({ paging, resolve, reject }));
  return { requests, resource: createResource({ initialData, fetchData, onRefreshed() {} }) };
}

test('a reply that arrives after a newer one is dropped', async () => {
  const { requests, resource } = createControlledResource();
  const refreshes = [resource.refresh(), resource.refresh()];
  requests[1].resolve('new');
  requests[0].resolve('old');
  await Promise.all(refreshes);
  expect(resource.store.getState().data).toBe('new');
});

test('invalidations during a request cause one more request', async () => {
  const { requests, resource } = createControlledResource();
  resource.retain();
  resource.invalidate();
  resource.invalidate();
  requests[0].resolve('first');
  await waitUntil(() => resource.store.getState().data);
  expect(requests).toHaveLength(2);
});

test.each([
  ['offline', 'cached'],
  ['notFound', undefined],
])('after the error %s the data is %s', async (code, expected) => {
  const { requests, resource } = createControlledResource('cached');
  const refresh = resource.refresh();
  requests[0].reject(new ApiError(code));
  await refresh;
  expect(resource.store.getState().data).toBe(expected);
});

test('loadMore appends the page at the cursor', async () => {
  const { requests, resource } = createControlledResource({
    items: [{ id: 'a' }],
    nextCursor: '7',
  });
  const loading = resource.loadMore();
  requests[0].resolve({ items: [{ id: 'b' }], nextCursor: null });
  await loading;
  expect(requests[0].paging).toEqual({ cursor: '7' });
  expect(resource.store.getState().data).toEqual({
    items: [{ id: 'a' }, { id: 'b' }],
    nextCursor: null,
  });
});
