import { createMemorySocket } from '../../../test/memoryServices';
import { watchJob } from './watchJob';

beforeEach(() => jest.useFakeTimers());

function startWatching() {
  const sockets: ReturnType<typeof createMemorySocket>[] = [];
  const listener = { onUpdate: jest.fn(), onRefusal: jest.fn() };
  const openSocket = () => sockets[sockets.push(createMemorySocket()) - 1] as unknown as WebSocket;
  watchJob(openSocket, { token: 'token', kind: 'goal', id: 'id' }, listener);
  return { sockets, socket: sockets[0]!, listener };
}

test('sends the token in the first message', () => {
  const { socket } = startWatching();

  socket.onopen?.();

  expect(socket.send).toHaveBeenCalledWith('{"token":"token","kind":"goal","id":"id"}');
});

test.each([
  ['reconnects after a lost connection', 1006, 2],
  ['reconnects when the server is unavailable', 4503, 2],
  ['does not reconnect after the job has finished', 1000, 1],
])('%s', (_, closeCode, expectedSocketCount) => {
  const { sockets, socket } = startWatching();

  socket.disconnect(closeCode);
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(expectedSocketCount);
});

test('reports a refusal with its status and message', () => {
  const { socket, listener } = startWatching();

  socket.receive({ code: 'not_found', message: 'Not found.' });
  socket.disconnect(4404);

  expect(listener.onRefusal).toHaveBeenCalledWith(404, 'Not found.');
});
