import { PROJECT_ID } from '../settings.js';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** Calls a function in the emulator over HTTP. A refusal throws an Error with its `reason` and `values`. */
export async function callEmulatorFunction({ port, name, data, idToken }) {
  // A new connection for each call, because the emulator may have closed an idle one.
  const response = await new Promise((resolve, reject) => {
    const headers = { 'content-type': 'application/json', ...(idToken && { authorization: `Bearer ${idToken}` }) };
    request(
      `http://127.0.0.1:${port}/${PROJECT_ID}/us-central1/baize-${name}`,
      { method: 'POST', headers, agent: false },
      resolve,
    )
      .on('error', reject)
      .end(JSON.stringify({ data }));
  });
  const { result, error } = await json(response);
  if (error) throw Object.assign(new Error(error.message), error.details);
  return result;
}
