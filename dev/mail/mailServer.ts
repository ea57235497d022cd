import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { signInCodeSchema } from '@phin/core';

const HOST = '127.0.0.1';
const MAX_MESSAGE_COUNT = 500;

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  /** The one-time code of a sign-in message, otherwise null. */
  code: string | null;
}

export interface MailServer {
  /** The value for `SMTP_URL`. */
  url: string;
  /** Returns the inbox, newest first. A message is in it before the sender's request completes. */
  listMessages(): InboxMessage[];
  close(): Promise<void>;
}

async function parseMessage(stream: Readable): Promise<InboxMessage> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  const code = text.split(/\r?\n/).find((line) => signInCodeSchema.safeParse(line).success) ?? null;
  return { to: to?.[0]?.address ?? '', subject, text, code };
}

/** Starts an SMTP server on a free loopback port. It keeps messages in memory and delivers none. */
export async function startMailServer({
  onMessage,
}: { onMessage?: (message: InboxMessage) => void } = {}): Promise<MailServer> {
  let messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      parseMessage(stream).then((message) => {
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  // A sender that is killed during a message resets its connection, which must not end this process.
  smtpServer.on('error', (error: Error) => console.warn(`SMTP connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${HOST}:${(listener.address() as AddressInfo).port}`,
    listMessages: () => messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
