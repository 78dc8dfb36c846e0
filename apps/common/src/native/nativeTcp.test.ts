import { EventEmitter } from 'node:events';
import TcpSocket from 'react-native-tcp-socket';
import { connectTcp, listenTcp } from './nativeTcp';

jest.mock('react-native-tcp-socket', () => ({}));

function mockSocket() {
  const methods = { setNoDelay: jest.fn(), write: jest.fn(), destroy: jest.fn() };
  const socket = Object.assign(new EventEmitter(), methods);
  Object.assign(TcpSocket, {
    createConnection: (_options: object, onConnect: () => void) =>
      socket.once('connect', onConnect),
  });
  return socket;
}

async function connectMockSocket() {
  const socket = mockSocket();
  const pendingStream = connectTcp('127.0.0.1', 4_000);
  socket.emit('connect');
  return { socket, stream: await pendingStream };
}

it('rejects when the connection fails', async () => {
  const socket = mockSocket();

  const pendingStream = connectTcp('127.0.0.1', 4_000);
  socket.emit('error', new Error('Connection refused'));

  await expect(pendingStream).rejects.toThrow('Connection refused');
});

it('does not write to a socket whose peer has ended the connection', async () => {
  const { socket, stream } = await connectMockSocket();

  socket.emit('end');

  await expect(stream.writeBytes(Uint8Array.of(1))).rejects.toThrow('The stream is closed');
  expect(socket.write).not.toHaveBeenCalled();
});

it('rejects a write whose callback is lost when the socket closes', async () => {
  const { socket, stream } = await connectMockSocket();

  const pendingWrite = stream.writeBytes(Uint8Array.of(1));
  socket.emit('close');

  await expect(pendingWrite).rejects.toThrow('The stream is closed');
});

it('closes a server that starts to listen after it was stopped', () => {
  const events = new EventEmitter();
  const server = {
    on: jest.fn(),
    close: jest.fn(),
    address: () => ({ port: 4_000 }),
    listen: (_options: object, onListening: () => void) => events.once('listening', onListening),
  };
  Object.assign(TcpSocket, { createServer: () => server });
  const stopListening = listenTcp({ onListening: jest.fn(), onConnection: jest.fn() });

  stopListening();
  events.emit('listening');

  expect(server.close).toHaveBeenCalledTimes(1);
});
