import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const BACKEND_DIRECTORY = path.join(DEV_DIRECTORY, '../backend');
export const MOBILE_DIRECTORY = path.join(DEV_DIRECTORY, '../mobile');
