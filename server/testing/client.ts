import { randomBytes, randomUUID } from 'node:crypto';

export interface CallOptions {
  token?: string;
  /** Sent as the Idempotency-Key. */
  key?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  raw?: string | Buffer;
  headers?: Record<string, string>;
}

export interface Reply {
  status: number;
  headers: Record<string, unknown>;
  body: any;
}

export type Call = (method: string, path: string, options?: CallOptions) => Promise<Reply>;

export interface Owner {
  uid: string;
  email: string;
  isNew: boolean;
  accessToken: string;
  refreshToken: string;
  /** Calls with this owner's token. */
  call: Call;
}

export interface Client {
  call: Call;
  /** The latest code sent to an address that has not been taken yet. */
  takeCode(email: string): Promise<string>;
  /** Signs in by e-mail code, by default as a new owner. */
  signIn(email?: string): Promise<Owner>;
}

export type Transport = (request: {
  method: string;
  path: string;
  headers: Record<string, string>;
  payload?: string | Buffer;
}) => Promise<{ status: number; headers: Record<string, unknown>; text: string }>;

/** Test servers believe a forwarded address, so that many sign-ins do not meet the limit for one client. */
export const TEST_SETTINGS = { TRUST_PROXY: 'loopback', RATE_LIMIT_PER_MINUTE: '1000000000' };

export const anotherClient = () => ({ 'x-forwarded-for': `10.${randomBytes(3).join('.')}` });
export const newEmail = () => `${randomUUID()}@example.com`;

export function expectStatus(status: number, reply: Reply): any {
  if (reply.status !== status) throw new Error(`Expected ${status}, got ${reply.status} ${JSON.stringify(reply.body)}`);
  return reply.body;
}

export function createCall(send: Transport): Call {
  return async (method, path, { token, key, body, raw, headers } = {}) => {
    const payload = raw ?? JSON.stringify(body);
    const { text, ...reply } = await send({
      method,
      path,
      payload,
      headers: {
        ...(payload !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { 'idempotency-key': key }),
        ...headers,
      },
    });
    return { ...reply, body: text && String(reply.headers['content-type']).includes('json') ? JSON.parse(text) : text };
  };
}

export function createClient(send: Transport, takeCode: Client['takeCode']): Client {
  const call = createCall(send);

  async function signIn(email = newEmail()): Promise<Owner> {
    expectStatus(204, await call('POST', '/auth/email/start', { body: { email }, headers: anotherClient() }));
    const body = { email, code: await takeCode(email) };
    const owner = expectStatus(200, await call('POST', '/auth/email/verify', { body }));
    return { ...owner, call: (method, path, options) => call(method, path, { token: owner.accessToken, ...options }) };
  }

  return { call, takeCode, signIn };
}
