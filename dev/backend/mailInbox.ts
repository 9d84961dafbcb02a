import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import Fastify from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

interface MailInbox {
  smtpUrl: string;
  /** `GET /messages` there lists the messages, oldest first. */
  url: string;
  close(): Promise<void>;
}

interface InboxOptions {
  port?: number;
  onMessage?(message: MailMessage): void;
}

/** An SMTP server on loopback that keeps each message in memory and delivers none. */
export async function startMailInbox({
  port = 0,
  onMessage,
}: InboxOptions = {}): Promise<MailInbox> {
  const messages: MailMessage[] = [];

  const httpServer = Fastify();
  httpServer.get('/messages', async () => messages);
  const url = await httpServer.listen({ host: '127.0.0.1', port });

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) {
            const message = { to: address, subject, text };
            messages.push(message);
            onMessage?.(message);
          }
          callback();
        }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url,
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    async close() {
      await httpServer.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}

function extractCode({ text }: MailMessage): string | undefined {
  return text.match(/\b\d{6}\b/)?.[0];
}

/** Returns the code of the last message to `email`. */
export async function readLatestCode(
  inboxUrl: string,
  email: string,
): Promise<string> {
  const response = await fetch(`${inboxUrl}/messages`);
  const messages = (await response.json()) as MailMessage[];
  const message = messages.findLast(({ to }) => to === email);
  const code = message && extractCode(message);
  if (!code) {
    throw new Error(`The inbox has no code for email=${email}`);
  }
  return code;
}
