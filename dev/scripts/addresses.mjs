import { networkInterfaces } from 'node:os';

export const API_PORT = 3000;
export const SAMPLE_SCHOOL_PORT = 3001;
export const EXPO_PORT = 8081;

const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet)/i;

/** Returns the IPv4 address that a phone on the same network can reach, or "localhost". */
export function getLanHost(interfaces = networkInterfaces()) {
  const lanAddress = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? 'localhost';
}

export function getLocalOrigin(port) {
  return `http://localhost:${port}`;
}

export function getLanOrigin(port) {
  return `http://${getLanHost()}:${port}`;
}

export function getApiUrl() {
  return process.env.EXPO_PUBLIC_API_URL || getLanOrigin(API_PORT);
}
