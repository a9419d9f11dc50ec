const TIMEOUT_MS = 10_000;

/** Posts `{ to, text }` as JSON to the operator's gateway. `getSettings()` returns `{ url, token }`. */
export function createSmsService(getSettings) {
  return {
    isConfigured: () => Boolean(getSettings().url),
    async send({ to, text }) {
      const { url, token } = getSettings();
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
