import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

export interface SmtpSettings {
  /** `smtp://` or `smtps://`, with credentials if the server needs them. */
  url: string;
  from: string;
  /** The limit for each step of the exchange. The default is below the app's request timeout. */
  timeoutMs?: number;
}

/** Keeps only the codes of `error`: its message and other fields quote the recipient. */
function createRedactedError(error: unknown): Error {
  const { code = 'unknown', responseCode = 'none' } = error as { code?: string; responseCode?: number };
  return new Error(`SMTP delivery failed: code ${code}, responseCode ${responseCode}`);
}

export function createSmtpMailer({ url, from, timeoutMs = 7_000 }: SmtpSettings): Mailer {
  const senderDomain = from.replace(/^.*@|>.*$/g, '').trim();
  const settings = { url, dnsTimeout: timeoutMs, connectionTimeout: timeoutMs, greetingTimeout: timeoutMs };

  return {
    async sendMail({ id, to, subject, text }, { responseTimeoutMs = timeoutMs } = {}) {
      const transport = createTransport({ ...settings, socketTimeout: responseTimeoutMs });
      const messageId = id && `<${id}@${senderDomain}>`;
      try {
        await transport.sendMail({ messageId, from, to, subject, text, textEncoding: 'quoted-printable' });
      } catch (error) {
        throw createRedactedError(error);
      }
    },
  };
}
