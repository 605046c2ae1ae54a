import { io } from 'socket.io-client';

import { openChangeSocket } from '../changeSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function openSocket(apiUrl, socketState = {}) {
  const socket = { on: jest.fn().mockReturnThis(), connect: jest.fn(), ...socketState };
  io.mockReturnValue(socket);
  return {
    socket,
    changeSocket: openChangeSocket({ apiUrl, token: 'token', onSignal: jest.fn() }),
  };
}

test.each([
  ['https://api.test', '/socket.io'],
  ['https://api.test/gatefold/', '/gatefold/socket.io'],
])('connects to %s at %s with the token', (apiUrl, path) => {
  openSocket(apiUrl);

  expect(io).toHaveBeenLastCalledWith(
    'https://api.test',
    expect.objectContaining({ path, auth: { token: 'token' }, transports: ['websocket'] }),
  );
});

test('reconnects a socket that the server refused', () => {
  const { socket, changeSocket } = openSocket('https://api.test', { active: false });

  changeSocket.ensureConnected();

  expect(socket.connect).toHaveBeenCalled();
});
