import nodemailer from 'nodemailer';

// Shorter than the app's request timeout, so that it learns of a failure.
const TIMEOUT_MS = 10_000;

/** `getSettings()` returns `{ host, port, user, password, from, requireTLS }`; parameters have no value at load time. */
export function createEmailService(getSettings) {
  return {
    async send({ to, subject, text }) {
      const { host, port, user, password, from, requireTLS } = getSettings();
      const transport = nodemailer.createTransport({
        host,
        port,
        requireTLS,
        auth: user ? { user, pass: password } : undefined,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
