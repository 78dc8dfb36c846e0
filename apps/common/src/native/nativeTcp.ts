import type { Unsubscribe } from '@reader/platform';
import { ByteStream } from '@reader/protocol';
import TcpSocket from 'react-native-tcp-socket';

const CONNECT_TIMEOUT_MS = 3_000;

type Socket = InstanceType<typeof TcpSocket.Socket>;

function createSocketStream(socket: Socket): ByteStream {
  const stream = new ByteStream({
    maxWriteBytes: Infinity,
    writeBytes: (bytes) =>
      new Promise<void>((resolve, reject) => {
        socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve()));
      }),
    closeConnection: () => socket.destroy(),
  });
  socket.setNoDelay(true);
  // The data is a string only after `setEncoding`.
  socket.on('data', (data) => stream.receiveBytes(data as Uint8Array));
  socket.on('error', (error) => stream.closeStream(error));
  socket.on('close', () => stream.closeStream());
  // The library releases the socket at `end`, and on Android a write before `close` then crashes.
  socket.on('end', () => stream.closeStream());
  return stream;
}

export function connectTcp(host: string, port: number): Promise<ByteStream> {
  return new Promise((resolve, reject) => {
    const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
    const socket = TcpSocket.createConnection(options, () => resolve(createSocketStream(socket)));
    socket.on('error', reject);
  });
}

interface TcpServerListener {
  onListening(port: number): void;
  onConnection(stream: ByteStream): void;
}

/** Listens on a free port of every interface. Stopping leaves accepted streams open. */
export function listenTcp(listener: TcpServerListener): Unsubscribe {
  let isStopped = false;
  const server = TcpSocket.createServer((socket) =>
    listener.onConnection(createSocketStream(socket)),
  );
  server.on('error', console.warn);
  server.listen({ port: 0, host: '0.0.0.0' }, () => {
    const address = server.address();
    // The library ignores a `close` that comes before the server listens.
    if (isStopped) server.close();
    else if (address) listener.onListening(address.port);
  });
  return () => {
    isStopped = true;
    if (server.listening) server.close();
  };
}
