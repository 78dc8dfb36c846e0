import * as net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** react-native-tcp-socket imitates `node:net`, so this replaces it with loopback sockets. */
export const loopbackTcpSocket = {
  createConnection: ({ port }: { port: number }, onConnect: () => void) =>
    net.createConnection({ host: LOOPBACK_HOST, port }, onConnect),

  createServer(onConnection: (socket: net.Socket) => void) {
    const server = net.createServer(onConnection);
    const listen = server.listen.bind(server);
    return Object.assign(server, {
      listen: ({ port }: { port: number }, onListening: () => void) =>
        listen({ host: LOOPBACK_HOST, port }, onListening),
    });
  },
};
