import getPort from 'get-port';
import { once } from 'node:events';
import { createServer } from 'node:net';

export const EMULATOR_HOST = '127.0.0.1';

// The Firebase CLI also listens on the last five, whose default ports two runs would share.
const PORT_NAMES = [
  'firestore',
  'functions',
  'model',
  'websocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

export async function isPortFree(port) {
  const server = createServer();
  try {
    await once(server.listen(port, EMULATOR_HOST), 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Returns a port for each name: the one in `requestedPorts`, which must be free, or any free one. */
export async function allocatePorts(requestedPorts) {
  const ports = {};
  for (const name of PORT_NAMES) {
    const requestedPort = requestedPorts[name];
    if (requestedPort && !(await isPortFree(requestedPort))) {
      throw new Error(`Port ${requestedPort} (${name}) is in use. Stop the program that uses it.`);
    }
    ports[name] = requestedPort ?? (await getPort({ host: EMULATOR_HOST }));
  }
  return ports;
}
