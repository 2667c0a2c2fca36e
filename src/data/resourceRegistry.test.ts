import { createResourceRegistry } from './resourceRegistry';

test("after a reconnect, a detail starts from its list's newer copy", async () => {
  let bill = { id: 'a', status: 'unpaid' };
  const listBills = Object.assign(async () => ({ items: [bill], nextCursor: null }), {
    endpoint: { path: '/bills' },
  });
  const getBill = Object.assign(async () => bill, { endpoint: { path: '/bills/:id' } });
  const registry = createResourceRegistry({ read() {} });
  const getDetail = registry.defineResource(getBill, { listedBy: listBills });
  await getDetail({ id: 'a' }).refresh();

  bill = { id: 'a', status: 'paid' };
  registry.refreshAll();
  await registry.defineResource(listBills)({}).refresh();

  expect(getDetail({ id: 'a' }).store.getState().data.status).toBe('paid');
});
