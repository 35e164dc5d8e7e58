import { once } from 'node:events';
import { getLocalOrigin } from './addresses.mjs';

/** Serves the Express `app` on PORT, or on `defaultPort` when that is unset. */
export async function startServer(app, defaultPort) {
  const server = app.listen(Number(process.env.PORT ?? defaultPort));
  await once(server, 'listening');
  console.log(`Listening on ${getLocalOrigin(server.address().port)}`);
}
