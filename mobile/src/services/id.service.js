import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Unlike `randomUUID`, this also works on a website that is served over plain HTTP. */
export function createId() {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
