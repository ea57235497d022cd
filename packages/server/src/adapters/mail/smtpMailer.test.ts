import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './smtpMailer';

const FROM = 'Phin <no-reply@phin.test>';
const MESSAGE = { to: 'an@example.com', subject: 'Code', text: 'Mã\n\n123456\n' };

async function startSmtpServer(options: SMTPServerOptions = {}) {
  const rawMessages: string[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, _session, callback) {
      void text(stream).then((rawMessage) => {
        rawMessages.push(rawMessage);
        callback();
      });
    },
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const closeServer = () => new Promise<void>((resolve) => server.close(resolve));
  onTestFinished(closeServer);
  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, rawMessages, closeServer };
}

describe('createSmtpMailer', () => {
  it('delivers a UTF-8 text message', async () => {
    const { url, rawMessages } = await startSmtpServer();

    await createSmtpMailer({ url, from: FROM }).sendMail(MESSAGE);

    expect(rawMessages[0]?.split('\r\n')).toEqual(
      expect.arrayContaining([`From: ${FROM}`, 'To: an@example.com', 'Subject: Code', 'M=C3=A3', '123456']),
    );
  });

  it.each([FROM, 'no-reply@phin.test'])('builds the Message-ID from id and the domain of %s', async (from) => {
    const { url, rawMessages } = await startSmtpServer();

    await createSmtpMailer({ url, from }).sendMail({ ...MESSAGE, id: 'alert-1' });

    expect(rawMessages[0]).toContain('Message-ID: <alert-1@phin.test>');
  });

  it('waits responseTimeoutMs instead of timeoutMs for the message to be accepted', async () => {
    const { url } = await startSmtpServer({ onData: () => undefined });
    const mailer = createSmtpMailer({ url, from: FROM, timeoutMs: 600_000 });

    await expect(mailer.sendMail(MESSAGE, { responseTimeoutMs: 200 })).rejects.toThrow('code ETIMEDOUT');
  });

  it('rejects when the server is down', async () => {
    const { url, closeServer } = await startSmtpServer();
    await closeServer();

    await expect(createSmtpMailer({ url, from: FROM }).sendMail(MESSAGE)).rejects.toThrow('code ESOCKET');
  });

  it('rejects after timeoutMs when the server never responds', async () => {
    const { url } = await startSmtpServer({ onConnect: () => undefined });

    const delivery = createSmtpMailer({ url, from: FROM, timeoutMs: 50 }).sendMail(MESSAGE);

    await expect(delivery).rejects.toThrow('code ETIMEDOUT');
  });

  it('omits the recipient from the error of a refused message', async () => {
    const { url } = await startSmtpServer({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} does not exist`)),
    });

    const errorText = await createSmtpMailer({ url, from: FROM }).sendMail(MESSAGE).catch(inspect);

    expect(errorText).toContain('code EENVELOPE, responseCode 550');
    expect(errorText).not.toContain('an@example.com');
  });
});
