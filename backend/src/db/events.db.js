const PING_INTERVAL_MS = 10_000;
const RECONNECT_DELAY_MS = 1000;

/** The NOTIFY channels between processes. Every payload is JSON of under 8,000 bytes. */
export const CHANNELS = {
  pushMessage: 'push_message',
  topicsChanged: 'topics_changed',
  sessionEnded: 'session_ended',
};

/** Sends one event per payload. Inside a transaction, they are delivered on commit. */
export async function publishEvents(database, channel, payloads) {
  await database.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
    channel,
    payloads.map((payload) => JSON.stringify(payload)),
  ]);
}

async function openListeningClient(database, handlerByChannel) {
  const client = await database.openClient();
  client.on('notification', ({ channel, payload }) => {
    handlerByChannel[channel](JSON.parse(payload));
  });
  try {
    const statements = Object.keys(handlerByChannel).map((channel) => `LISTEN ${channel}`);
    await client.query(statements.join('; '));
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** Resolves when the connection ends, with the error if any. The ping detects a silent loss. */
function waitForDisconnect(client) {
  let pingTimer;
  return new Promise((resolve) => {
    client.once('error', resolve).once('end', resolve);
    const sendPing = () => client.query('SELECT 1').then(() => pingTimer.refresh(), resolve);
    pingTimer = setTimeout(sendPing, PING_INTERVAL_MS);
  }).finally(() => clearTimeout(pingTimer));
}

/**
 * Passes events to `handlerByChannel` until `stop` is called, reconnecting as needed. Resolves once
 * listening. Events between `onDisconnect` and the next `onConnect` are lost.
 */
export async function listenForEvents(database, { handlerByChannel, onConnect, onDisconnect }) {
  let client;
  let isStopped = false;

  async function connectListener() {
    client = await openListeningClient(database, handlerByChannel);
    if (isStopped) return client.end();
    onConnect();
    waitForDisconnect(client).then((error) => {
      if (isStopped) return;
      onDisconnect(error);
      client.end();
      scheduleReconnect();
    });
  }

  function scheduleReconnect() {
    if (!isStopped)
      setTimeout(() => connectListener().catch(scheduleReconnect), RECONNECT_DELAY_MS);
  }

  async function stopListening() {
    isStopped = true;
    await client.end();
  }

  await connectListener();
  return { stop: stopListening };
}
