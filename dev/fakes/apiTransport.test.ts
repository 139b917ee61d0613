import axios from 'axios';
import { bindToConnectivity } from './apiTransport';
import { createFakeConnectivity } from './connectivity';

function createBoundTransport() {
  const connectivity = createFakeConnectivity();
  const adapter = jest.fn();
  const closeSocket = jest.fn();
  const transport = bindToConnectivity(
    { httpConfig: { adapter }, openSocket: () => closeSocket },
    connectivity,
  );
  return { connectivity, adapter, closeSocket, transport };
}

test('an offline request fails without reaching the transport', async () => {
  const { connectivity, adapter, transport } = createBoundTransport();
  connectivity.setConnected(false);

  const request = axios.create(transport.httpConfig).get('/songs');

  await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(adapter).not.toHaveBeenCalled();
});

test('going offline closes an open socket and reports it', () => {
  const { connectivity, closeSocket, transport } = createBoundTransport();
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  transport.openSocket('/events', 'token', listener);

  connectivity.setConnected(false);

  expect(closeSocket).toHaveBeenCalledTimes(1);
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});
