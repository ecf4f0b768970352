import { randomUUID } from 'node:crypto';

import type { SignInReply } from '../../src/utils/domain/protocol';
import type { Services } from '../services';

export async function signIn({ store, tokenCodec }: Services, uid: string): Promise<SignInReply> {
  const session = { uid, sessionId: randomUUID() };
  const { tokens, refreshHash } = tokenCodec.issue(session, null);
  await store.sessions.open(session, refreshHash);
  const { email, profile } = await store.accounts.identity(uid);
  return { ...tokens, uid, email, isNew: profile === null };
}
