import { API_PORT } from '../scripts/addresses.mjs';
import { startServer } from '../scripts/start-server.mjs';
import { createFakeServer } from './create-fake-server.js';

await startServer(createFakeServer().app, API_PORT);
