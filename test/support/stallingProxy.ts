import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy to PostgreSQL whose open connections can go silent, as after a failover. */
export const startStallingProxy = async databaseUrl => {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const connections = [];
  let stallPattern;

  const stallSockets = sockets =>
    sockets.forEach(socket => socket.unpipe().pause());

  const proxy = createServer(client => {
    const database = connect(target);
    const sockets = [client, database];
    connections.push(sockets);
    sockets.forEach(socket => socket.on('error', () => {}));
    client.pipe(database).pipe(client);
    client.on('data', chunk => {
      if (stallPattern?.test(chunk)) {
        stallSockets(sockets);
      }
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    /** A connection goes silent after it forwards a statement that matches `pattern`. Null stalls no more. */
    stallAfter: pattern => {
      stallPattern = pattern;
    },
    stop: () => {
      proxy.close();
      connections.flat().forEach(socket => socket.destroy());
    },
  };
};
