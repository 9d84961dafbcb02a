import { once } from 'node:events';
import { connect } from 'node:net';
import { setUpBackend } from './support/testBackend';

const backend = setUpBackend();

it('shuts down although a client holds a connection without sending a request', async () => {
  const instance = await backend.startInstance();
  const { hostname, port } = new URL(instance.apiUrl);
  const socket = connect(Number(port), hostname);
  await once(socket, 'connect');
  // The server accepts in order, so it holds the silent connection once this request is answered.
  await fetch(`${instance.apiUrl}/health`);

  await Promise.all([instance.close(), once(socket, 'close')]);

  expect(socket.destroyed).toBe(true);
});
