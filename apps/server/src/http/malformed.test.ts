import { endpoints, LIMITS, type Endpoint, type EndpointName } from '@pathlab/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Invented } from '../demo/invented';
import { startTestServer, type TestServer, type TestUser } from '../testing';
import { callByName, exampleCalls, SESSION_ENDERS } from '../testing/exampleCalls';
import { Scene } from '../testing/scene';

const ODD_VALUES = [
  ...[
    undefined,
    null,
    true,
    0,
    -1,
    1.5,
    2 ** 31,
    2 ** 53,
    1e308,
    [],
    {},
    [[null]],
    { constructor: 1 },
  ],
  ...[
    '',
    ' ',
    'x',
    '\u0000',
    '\ud800',
    "'; select 1 --",
    '%_\\',
    '__proto__',
    '𝟙𝟚',
    'x'.repeat(20_000),
  ],
  ...['0000-00-00', '2027-02-30', '9999-12-31', '1890-01-01', '0001-01-01T00:00:00Z'],
  ...['00000000-0000-0000-0000-000000000000', btoa('[null,1e99]'), btoa('["2027-01-06",1e15]')],
  Array(5000).fill('x'),
];
const TRIES = 60;

let server: TestServer;
let staff: TestUser;
let scene: Scene;
beforeAll(async () => {
  server = await startTestServer();
  staff = await server.signIn('allroles', { desktop: true });
  scene = new Scene(staff.api, staff.branchId, '2027-01-06');
});
afterAll(() => server.close());

const pathsIn = (value: unknown, path: string[]): string[][] => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value)
        .slice(0, 8)
        .flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

/** Every place in the example, and each optional field that it leaves out. */
function placesToSpoil(endpoint: Endpoint, request: Record<string, unknown>) {
  return (['params', 'query', 'body'] as const).flatMap((part) => [
    ...pathsIn(request[part], [part]).slice(1),
    ...Object.keys((endpoint[part] as { shape?: object })?.shape ?? {}).map((key) => [part, key]),
  ]);
}

const names = Object.keys(endpoints) as EndpointName[];

test.each(
  names.filter((name) => Object.keys(endpoints[name]).some((key) => /params|query|body/.test(key))),
)('%s answers spoilt requests with success or a 4xx that gives the cause', async (name) => {
  const random = new Invented(name.length * 7919);
  const writes = endpoints[name].method !== 'GET';
  let example = await exampleCalls[name](scene);
  for (let round = 0; round < TRIES; round++) {
    const request = structuredClone(example);
    const path = random.oneOf(placesToSpoil(endpoints[name], request));
    const value = random.oneOf(ODD_VALUES);
    // A URL cannot carry half a surrogate pair.
    if (path[0] === 'params' && value === '\ud800') continue;
    path.slice(0, -1).reduce((at, key) => at[key], request)[path.at(-1)!] = value;
    const { api } = SESSION_ENDERS.includes(name)
      ? await server.signIn((await scene.user()).username)
      : staff;
    const error = await callByName(api, name, request).then(
      () => null,
      (error) => error,
    );
    if (error) {
      const sent = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`;
      expect(`${error.status} ${error.message}`, sent).toMatch(/^4\d\d \S/);
    } else if (writes) example = await exampleCalls[name](scene);
  }
});

test.each(names.filter((name) => 'body' in endpoints[name]))(
  '%s refuses a broken, deeply nested or oversized body',
  async (name) => {
    const { method, path, upload } = endpoints[name] as Endpoint;
    const url = path.replace(':kind', 'prices').replace(/:\w+/g, staff.branchId);
    const headers = { authorization: `Bearer ${staff.token}`, 'content-type': 'application/json' };
    const send = async (body: string) => {
      const reply = await server.app.inject({ method, url, headers, body });
      return [reply.statusCode, reply.json().code];
    };
    for (const body of [
      '{"a":',
      '[1]',
      '['.repeat(100_000) + ']'.repeat(100_000),
      '{"__proto__":{}}',
    ]) {
      expect(await send(body)).toEqual([400, 'invalid_request']);
    }
    const limit = upload ? LIMITS.uploadBytes : LIMITS.bodyBytes;
    expect(await send(`"${'x'.repeat(limit)}"`)).toEqual([413, 'too_large']);
  },
);

test('a session past its rate limit is refused, and its neighbour is not', async () => {
  const limited = await startTestServer({ PATHLAB_RATE_LIMIT: '3' });
  const [eager, neighbour] = [await limited.signIn('owner'), await limited.signIn('frontdesk')];
  for (let call = 0; call < 3; call++) await eager.api.getProfile({});
  await expect(eager.api.getProfile({})).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
  });
  expect((await neighbour.api.getProfile({})).user.role).toBe('frontdesk');
  await limited.close();
});
