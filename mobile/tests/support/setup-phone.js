import { resetNetwork, waitForIdleNetwork } from './network';
import { resetPhone } from './phone';
import { resetServer, startServer, stopServer } from './server';

beforeAll(startServer);
afterAll(stopServer);

beforeEach(() => {
  resetServer();
  resetNetwork();
  resetPhone();
});

afterEach(waitForIdleNetwork);
