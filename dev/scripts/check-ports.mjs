import { once } from 'node:events';
import { connect } from 'node:net';
import { ScriptError } from './run-script.mjs';

async function isPortInUse(port) {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function checkPorts(ports) {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      throw new ScriptError(`Port ${port} is in use: stop the program that listens on it.`);
    }
  }
}
