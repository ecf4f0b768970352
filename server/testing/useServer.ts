import type { ErrorCode } from '../../src/utils/domain/protocol';
import type { Reply } from './client';
import { startTestServer, type TestServer } from './testServer';

const started: TestServer[] = [];

afterEach(() => Promise.all(started.splice(0).map((server) => server.close())));

/** A server that lives for one Jest test. Its clock stands still until the test advances it. */
export async function useServer(options: Parameters<typeof startTestServer>[0] = {}): Promise<TestServer> {
  const server = await startTestServer({ now: () => Date.parse('2025-06-15T12:00:00Z'), ...options });
  started.push(server);
  return server;
}

/** Such as `204` or `409 ID_EXISTS`. */
export async function outcome(reply: Reply | Promise<Reply>): Promise<`${number}` | `${number} ${ErrorCode}`> {
  const { status, body } = await reply;
  return status < 400 ? `${status}` : `${status} ${body.code as ErrorCode}`;
}
