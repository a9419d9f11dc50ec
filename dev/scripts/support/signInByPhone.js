import { RATE_LIMITS, resetRateLimit } from '../../../server/accounts/rateLimits.js';
import { runChainTransaction } from '../../../server/core/chainDocuments.js';

/** Signs in on a hall's page with the code that the fake SMS service recorded for `phone`. */
export async function signInByPhone(page, { services, documents }, phone) {
  await runChainTransaction(services.firestore, null, (transaction) =>
    Object.keys(RATE_LIMITS).forEach((limitName) => resetRateLimit(transaction, limitName, phone)),
  );
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  const { text } = await documents.get(`/devMessages/${phone}`);
  await codeField.fill(/\d{6}/.exec(text)[0]);
  await page.getByRole('button', { name: 'Continue' }).click();
  await codeField.waitFor({ state: 'detached' });
}
