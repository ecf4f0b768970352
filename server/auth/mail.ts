import { createTransport } from 'nodemailer';

import { invalid } from '../refusal';
import type { Settings } from '../settings';
import { CODE_LIFETIME } from '../store/codes';
import { MINUTE, SECOND } from '../time';

export type SendCode = (email: string, code: string) => Promise<void>;

/** Shorter than the app's own timeout, so that the owner hears of a failure. */
const SMTP_TIMEOUT = 8 * SECOND;

const printCode: SendCode = async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);

function isUnknownRecipient(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode);
}

export function createCodeSender({ SMTP_URL, MAIL_FROM }: Settings): SendCode {
  if (!SMTP_URL) return printCode;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });

  return async (email, code) => {
    try {
      // Inboxes and lock screens are shared: the subject holds no code, and nothing says what the app is for.
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: '', address: email },
        subject: 'Your sign-in code',
        text: [
          `Your sign-in code is ${code}`,
          `It works once, within ${CODE_LIFETIME / MINUTE} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    } catch (error) {
      throw isUnknownRecipient(error) ? invalid({ email: 'Mail cannot be delivered to this address.' }) : error;
    }
  };
}
