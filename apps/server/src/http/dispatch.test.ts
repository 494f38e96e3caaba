import { afterAll, beforeAll, expect, test } from 'vitest';
import { Scene } from '../testing/scene';
import { startTestServer, type TestServer } from '../testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ PATHLAB_LOG: 'silent' });
});
afterAll(() => server.close());

test('a write whose audit row cannot be stored fails, and leaves nothing behind', async () => {
  const { api, branchId } = await server.signIn('allroles');
  const scene = new Scene(api, branchId, '2027-01-06');
  await server.sql('alter table audit_log add constraint refuses check (false) not valid');
  await expect(scene.bill(300_00)).rejects.toMatchObject({ status: 500 });
  expect((await api.listBills({ query: { branchId } })).items).toEqual([]);

  await server.sql('alter table audit_log drop constraint refuses');
  expect((await scene.bill(300_00)).number).toMatch(/000001$/);
});
