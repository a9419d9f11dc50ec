const TIMEOUT_MS = 10_000;

// A throttled account is refused like a wrong password: only an account that exists can be throttled.
const REFUSAL_CODES = [
  'INVALID_LOGIN_CREDENTIALS',
  'INVALID_PASSWORD',
  'EMAIL_NOT_FOUND',
  'USER_DISABLED',
  'TOO_MANY_ATTEMPTS_TRY_LATER',
];

/** Checks a password through Firebase Auth's REST API. `getSettings()` returns `{ baseUrl, apiKey }`. */
export function createPasswordService(getSettings) {
  return {
    async isCorrect({ email, password }) {
      const { baseUrl, apiKey } = getSettings();
      const response = await fetch(`${baseUrl}/v1/accounts:signInWithPassword?key=${apiKey}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email, password, returnSecureToken: true }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const { error } = await response.json();
      if (response.ok) return true;
      if (REFUSAL_CODES.some((code) => error.message.startsWith(code))) return false;
      throw new Error(`signInWithPassword failed with status ${response.status}: ${error.message}`);
    },
  };
}
