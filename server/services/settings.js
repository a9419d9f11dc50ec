// The deployment's parameters; docs/deployment.md explains each. Their values exist only while a function runs.
import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params';

const ownerEmails = defineString('OWNER_EMAILS', { description: 'Comma-separated addresses that may create a chain' });
const authApiKey = defineString('AUTH_API_KEY', { description: "The project's web API key" });
const emailFrom = defineString('EMAIL_FROM', { description: 'Sender of codes and invitations' });
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpRequireTls = defineBoolean('SMTP_REQUIRE_TLS', { default: true });
const smtpUser = defineString('SMTP_USER', { default: '' });
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smsGatewayUrl = defineString('SMS_GATEWAY_URL', { default: '', description: 'Leave empty for no text messages' });
const smsGatewayToken = defineSecret('SMS_GATEWAY_TOKEN');

export const SECRETS = [smtpPassword, smsGatewayToken];

export function getEmailSettings() {
  return {
    host: smtpHost.value(),
    port: smtpPort.value(),
    requireTLS: smtpRequireTls.value(),
    user: smtpUser.value(),
    password: smtpPassword.value(),
    from: emailFrom.value(),
  };
}

export function getSmsSettings() {
  return { url: smsGatewayUrl.value(), token: smsGatewayToken.value() };
}

export function getPasswordSettings() {
  return { baseUrl: 'https://identitytoolkit.googleapis.com', apiKey: authApiKey.value() };
}

export function isAllowedOwner(email) {
  const allowedEmails = ownerEmails.value().toLowerCase().split(',');
  return allowedEmails.some((allowedEmail) => allowedEmail.trim() === email.toLowerCase());
}
