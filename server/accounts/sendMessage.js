import { isEmail } from '../../domain/accounts/identifier.js';
import { DomainError } from '../../domain/errors.js';

export function assertReachable({ smsService }, identifier) {
  if (!isEmail(identifier) && !smsService.isConfigured()) {
    throw new DomainError('SMS_UNAVAILABLE', 'no SMS gateway is configured', { field: 'identifier' });
  }
}

/** Sends by e-mail or SMS, as `identifier` requires. Resolves to whether the provider accepted the message. */
export async function sendMessage({ emailService, smsService, logger }, identifier, { subject, text }) {
  try {
    await (isEmail(identifier)
      ? emailService.send({ to: identifier, subject, text })
      : smsService.send({ to: identifier, text }));
    return true;
  } catch (error) {
    logger.error('message delivery failed', error);
    return false;
  }
}
