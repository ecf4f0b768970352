import { z } from 'zod';

import type { Change } from '../domain/changes';
import type { Page, SignInReply, Tokens } from '../domain/protocol';
import type { DeleteMarker, Firearm, Purchase, RecordKind, UserProfile } from '../domain/records';
import type { Call } from './http';

type PasskeyMode = 'signin' | 'register';

interface PasskeyChallenge {
  challengeId: string;
  options: object;
}

/** Checks enough of a reply to tell the API from a Wi-Fi portal; the server has validated the rest. */
function shaped<T>(shape: z.ZodType): z.ZodType<T> {
  return z.custom<T>((value) => shape.safeParse(value).success);
}

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
const signInReply = tokens.extend({ uid: z.string(), email: z.string(), isNew: z.boolean() });
const profile = shaped<UserProfile>(z.object({ uid: z.string(), displayName: z.string() }));
const record = z.object({ id: z.string(), version: z.number() });
const deleteMarker = z.object({ id: z.string(), deleted: z.literal(true) });
const page = z.object({ items: z.array(record.or(deleteMarker)), cursor: z.string(), hasMore: z.boolean() });

export function startEmailSignIn(email: string): Call<void> {
  return { method: 'POST', path: '/auth/email/start', body: { email } };
}

export function verifyEmailCode(email: string, code: string): Call<SignInReply> {
  return { method: 'POST', path: '/auth/email/verify', body: { email, code }, reply: signInReply };
}

export function passkeyOptions(mode: PasskeyMode): Call<PasskeyChallenge> {
  const reply = z.object({ challengeId: z.string(), options: z.looseObject({}) });
  return { method: 'POST', path: '/auth/passkey/options', body: { mode }, reply };
}

function verifyPasskey(mode: PasskeyMode, challengeId: string, credential: object): Call<never> {
  return { method: 'POST', path: '/auth/passkey/verify', body: { mode, challengeId, credential } };
}

export function registerPasskey(challengeId: string, credential: object): Call<void> {
  return verifyPasskey('register', challengeId, credential);
}

export function signInWithPasskey(challengeId: string, credential: object): Call<SignInReply> {
  return { ...verifyPasskey('signin', challengeId, credential), reply: signInReply };
}

export function refresh(refreshToken: string): Call<Tokens> {
  return { method: 'POST', path: '/auth/refresh', body: { refreshToken }, reply: tokens };
}

export function signOut(refreshToken: string): Call<void> {
  return { method: 'POST', path: '/auth/signout', body: { refreshToken } };
}

export function deleteAccount(): Call<void> {
  return { method: 'DELETE', path: '/account' };
}

export function getProfile(): Call<UserProfile> {
  return { method: 'GET', path: '/profile', reply: profile };
}

export function putProfile({ fields, idempotencyKey }: Change): Call<UserProfile> {
  return { method: 'PUT', path: '/profile', body: fields, idempotencyKey, reply: profile };
}

export type ServerRecord = Firearm | Purchase | DeleteMarker;

/** A delete has no reply body, so it resolves with undefined. */
export function writeRecord({
  kind,
  recordId,
  method,
  fields,
  idempotencyKey,
}: Change): Call<ServerRecord | undefined> {
  const call = { method, path: `/${kind}/${recordId}`, idempotencyKey };
  if (method === 'DELETE') return call;
  return { ...call, body: fields, reply: shaped(record.extend({ id: z.literal(recordId) })) };
}

export function pullPage(kind: RecordKind, cursor: string | null, limit: number): Call<Page<Firearm | Purchase>> {
  const since = cursor === null ? '' : `&since=${encodeURIComponent(cursor)}`;
  return { method: 'GET', path: `/${kind}?limit=${limit}${since}`, reply: shaped(page) };
}
