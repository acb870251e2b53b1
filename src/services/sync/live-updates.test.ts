import { connectLiveUpdates } from './live-updates';

function connectSocket() {
  jest.useFakeTimers();
  jest.mocked(WebSocket).mockClear();
  const disconnect = connectLiveUpdates({
    apiUrl: 'https://api.vikha.test',
    getSessionToken: () => 'token',
    onUpdate: jest.fn(),
    onUnauthorized: jest.fn(),
  });
  return { disconnect, socket: jest.mocked(WebSocket).mock.results[0].value };
}

test('reconnects after the socket closes', () => {
  const { socket } = connectSocket();

  socket.onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

test('closes a socket that opens after it was stopped', () => {
  const { socket, disconnect } = connectSocket();
  disconnect();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(2);
  expect(socket.send).not.toHaveBeenCalled();
});
