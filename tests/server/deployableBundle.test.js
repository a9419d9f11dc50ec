import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { getAuth } from 'firebase-admin/auth';
import { ROOT_DIRECTORY } from '../../dev/scripts/support/processes.js';
import { PROJECT_ID } from '../../dev/settings.js';
import { createUniqueEmail, createUniquePhone } from '../support/accountFixtures.js';
import { SMTP_LOGIN, startSmtpServer } from '../support/startSmtpServer.js';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const OWNER_EMAIL = createUniqueEmail();

function findInstalledPackage(packageName) {
  const candidates = [SERVER_DIRECTORY, ROOT_DIRECTORY].map((directory) =>
    path.join(directory, 'node_modules', packageName),
  );
  return candidates.find((candidate) => fs.existsSync(candidate));
}

/** Copies what is deployed to `outputDirectory`, where only the packages in server/package.json resolve. */
function copyDeployment(outputDirectory) {
  execSync('npm run --silent build:server -- --log-level=error', { cwd: ROOT_DIRECTORY });
  const { main, dependencies } = JSON.parse(fs.readFileSync(path.join(SERVER_DIRECTORY, 'package.json'), 'utf8'));
  for (const file of ['package.json', main])
    fs.cpSync(path.join(SERVER_DIRECTORY, file), path.join(outputDirectory, file));
  for (const packageName of Object.keys(dependencies)) {
    const linkPath = path.join(outputDirectory, 'node_modules', packageName);
    fs.mkdirSync(path.dirname(linkPath), { recursive: true });
    fs.symlinkSync(findInstalledPackage(packageName), linkPath, 'junction');
  }
  return pathToFileURL(path.join(outputDirectory, main));
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'baize-server-'));
after(() => fs.rmSync(outputDirectory, { recursive: true }));
const smtpServer = await startSmtpServer({ after });

// Cloud Functions passes parameters and secrets in the environment. The Admin SDK finds the emulators there too.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  OWNER_EMAILS: `other@baize.test, ${OWNER_EMAIL.toUpperCase()}`,
  EMAIL_FROM: 'hall@baize.test',
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(smtpServer.port),
  SMTP_REQUIRE_TLS: 'false',
  SMTP_USER: SMTP_LOGIN.user,
  SMTP_PASSWORD: SMTP_LOGIN.password,
  SMS_GATEWAY_URL: '',
  SMS_GATEWAY_TOKEN: 'none',
});
const { baize } = await import(copyDeployment(outputDirectory));

async function callFunction(name, data, auth) {
  return (await baize[name].run({ data, auth, rawRequest: { headers: {}, ip: randomUUID() } })).result;
}

/** Signs in with the code that arrives over SMTP and returns the `auth` of a request. */
async function signInByEmail(identifier) {
  await callFunction('requestSignInCode', { identifier });
  const [, code] = /^(\d{6}) is your/m.exec(smtpServer.messages.at(-1).source);
  await callFunction('verifySignInCode', { identifier, code });
  const { uid, email, emailVerified } = await getAuth().getUserByEmail(identifier);
  return { uid, token: { email, email_verified: emailVerified } };
}

function createChain(auth) {
  const input = { chainId: randomUUID(), name: 'Cue Club', ownerName: 'Zhou Wei', country: 'CN', currency: 'CNY' };
  return callFunction('executeCommand', { commandName: 'createChain', requestId: randomUUID(), input }, auth);
}

test('a listed owner signs in by e-mail, creates a chain and queries it through the bundle', async () => {
  const auth = await signInByEmail(OWNER_EMAIL);
  await createChain(auth);
  const { customClaims } = await getAuth().getUser(auth.uid);
  const { items } = await callFunction('executeQuery', { queryName: 'listStaff' }, { ...auth, token: customClaims });
  assert.deepEqual(
    items.map(({ email }) => email),
    [OWNER_EMAIL],
  );
});

test('the bundle refuses an owner who is not listed', async () => {
  const auth = await signInByEmail(createUniqueEmail());
  await assert.rejects(createChain(auth), { details: { reason: 'OWNER_NOT_ALLOWED', values: {} } });
});

test('the bundle refuses phone codes while no gateway is set', async () => {
  await assert.rejects(callFunction('requestSignInCode', { identifier: createUniquePhone() }), /no SMS gateway/);
});

test('the functions that send messages are bound to their secrets', () => {
  for (const name of ['requestSignInCode', 'executeCommand']) {
    const secretNames = baize[name].__endpoint.secretEnvironmentVariables.map(({ key }) => key);
    assert.deepEqual(secretNames, ['SMTP_PASSWORD', 'SMS_GATEWAY_TOKEN']);
  }
});

test('the test harness is not deployed', () => {
  assert.equal(baize.harness, undefined);
});
