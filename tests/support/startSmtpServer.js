import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const SMTP_LOGIN = { user: 'baize', password: 'smtp-secret' };

/** An SMTP server on loopback, without TLS, that accepts SMTP_LOGIN and collects `{ recipients, source }` in `messages`. */
export async function startSmtpServer(testContext) {
  const messages = [];
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth({ username, password }, _session, callback) {
      const isValid = username === SMTP_LOGIN.user && password === SMTP_LOGIN.password;
      callback(isValid ? null : new Error('invalid login'), { user: username });
    },
    async onData(stream, { envelope }, callback) {
      messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { port: smtpServer.server.address().port, messages };
}
