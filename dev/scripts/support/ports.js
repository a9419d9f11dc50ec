import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './processes.js';

async function listenOn(port, host) {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  return server;
}

export async function assertPortsFree(ports, host) {
  for (const port of ports) {
    const server = await listenOn(port, host).catch(() => {
      throw new SetupError(`Port ${port} is in use; stop the program that holds it and try again.`);
    });
    await once(server.close(), 'close');
  }
}

/** Returns `{ [name]: port }` with a free loopback port for each name. */
export async function findFreePorts(names) {
  const servers = await Promise.all(names.map(() => listenOn(0, '127.0.0.1')));
  const ports = Object.fromEntries(names.map((name, index) => [name, servers[index].address().port]));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
