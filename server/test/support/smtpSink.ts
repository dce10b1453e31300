import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

interface SmtpSink {
  url: string;
  getMessagesTo(address: string): ParsedMail[];
  /** While unavailable, the sink refuses every connection. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it receives. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const deliveries: { recipients: string[]; message: ParsedMail }[] = [];
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) => callback(isAvailable ? null : new Error('Unavailable')),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((message) => {
        deliveries.push({ recipients: envelope.rcptTo.map(({ address }) => address), message });
        callback();
      }, callback);
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    getMessagesTo: (address) =>
      deliveries
        .filter(({ recipients }) => recipients.includes(address))
        .map(({ message }) => message),
    setAvailable(value) {
      isAvailable = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** Accepts connections on loopback and never answers, until the current test ends. */
export async function startUnresponsiveSmtpServer() {
  const tcpServer = createServer((socket) => socket.on('error', () => socket.destroy()));
  onTestFinished(() => void tcpServer.close());
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    connected: once(tcpServer, 'connection'),
  };
}
