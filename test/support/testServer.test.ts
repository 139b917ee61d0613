import { getDatabaseUrl, queryDatabase } from '../../dev/launcher/postgres';
import { startTestServer, TEST_SERVER_TIMEOUT_MS } from './testServer';

jest.setTimeout(TEST_SERVER_TIMEOUT_MS);

function postJson(url: string, body: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

test('readCode returns a code that the server accepts', async () => {
  const server = await startTestServer();
  try {
    const email = 'singer@example.com';
    await postJson(`${server.url}/auth/request`, { email });
    const code = await server.readCode(email);

    const response = await postJson(`${server.url}/auth/verify`, { email, code });

    expect(response.status).toBe(200);
  } finally {
    await server.stop();
  }
});

test('stop drops the database', async () => {
  const server = await startTestServer();
  const [{ name }] = await server.query<{ name: string }>('SELECT current_database() AS name');

  await server.stop();

  const sql = 'SELECT FROM pg_database WHERE datname = $1';
  expect(await queryDatabase(getDatabaseUrl(), sql, [name])).toEqual([]);
});
