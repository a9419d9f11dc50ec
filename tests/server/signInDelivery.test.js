import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createEmailService } from '../../server/services/createEmailService.js';
import { createSmsService } from '../../server/services/createSmsService.js';
import { createUniqueEmail } from '../support/accountFixtures.js';
import { createSignInHarness } from '../support/createSignInHarness.js';
import { SMTP_LOGIN, startSmtpServer } from '../support/startSmtpServer.js';

const EMAIL = { to: 'wang@baize.test', subject: 'Subject', text: 'Text' };

async function startEmailService(testContext, settingOverrides) {
  const { port, messages } = await startSmtpServer(testContext);
  const settings = { host: '127.0.0.1', port, ...SMTP_LOGIN, from: 'hall@baize.test', requireTLS: false };
  return { emailService: createEmailService(() => ({ ...settings, ...settingOverrides })), messages };
}

async function startSmsService(testContext, { statusCode }) {
  const requests = [];
  const gateway = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(statusCode, { connection: 'close' }).end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  testContext.after(() => gateway.close());
  const url = `http://127.0.0.1:${gateway.address().port}`;
  return { smsService: createSmsService(() => ({ url, token: 'gateway-token' })), requests };
}

test('the code in a message delivered over SMTP signs in', async (context) => {
  const { emailService, messages } = await startEmailService(context);
  const signIn = createSignInHarness({ emailService });
  const identifier = createUniqueEmail();
  await signIn.callFunction('requestSignInCode', { identifier });
  const [{ recipients, source }] = messages;
  assert.deepEqual(recipients, [identifier]);
  assert.equal((await signIn.verifyCode(identifier, /^(\d{6}) is your/m.exec(source)[1])).email, identifier);
});

test('a wrong SMTP password fails the delivery', async (context) => {
  const { emailService } = await startEmailService(context, { password: 'wrong' });
  await assert.rejects(emailService.send(EMAIL), { code: 'EAUTH' });
});

test('nothing is sent to a server without TLS when TLS is required', async (context) => {
  const { emailService, messages } = await startEmailService(context, { requireTLS: true });
  await assert.rejects(emailService.send(EMAIL), { code: 'ETLS' });
  assert.deepEqual(messages, []);
});

test('a text message is posted to the gateway with its token', async (context) => {
  const { smsService, requests } = await startSmsService(context, { statusCode: 202 });
  await smsService.send({ to: '+8613900000001', text: '验证码' });
  assert.deepEqual(requests, [
    { authorization: 'Bearer gateway-token', body: { to: '+8613900000001', text: '验证码' } },
  ]);
});

test('an error status from the gateway fails the delivery', async (context) => {
  const { smsService } = await startSmsService(context, { statusCode: 402 });
  await assert.rejects(smsService.send({ to: '+8613900000001', text: 'Text' }), /status 402/);
});

test('an empty gateway address means no text messages', () => {
  assert.equal(createSmsService(() => ({ url: '', token: '' })).isConfigured(), false);
});
