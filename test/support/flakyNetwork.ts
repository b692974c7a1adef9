import { once } from 'node:events';
import { createServer, request as send } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** A phone's way to the server. `mode` decides the fate of each request. */
export const startFlakyNetwork = async serverUrl => {
  const network = {
    mode: 'online',
    /** Runs after the server has answered and before the phone hears. */
    beforeReply: async () => {},
    refuses: _body => false,
    onRequest: _body => {},
    requests: [],
  };

  const proxy = createServer(async (request, response) => {
    const { mode, beforeReply } = network;
    const body = await buffer(request);
    network.requests.push(`${request.method} ${request.url}`);
    network.onRequest(String(body));
    if (mode === 'offline') {
      return response.destroy();
    }
    if (network.refuses(String(body))) {
      return response
        .writeHead(400, { 'content-type': 'application/json' })
        .end('{"error":"invalid_request"}');
    }
    const { headers } = request;
    const [answer] = await once(
      send(serverUrl + request.url, { method: request.method, headers }).end(
        body,
      ),
      'response',
    );
    const answerBody = await buffer(answer);
    await beforeReply();
    return mode === 'losesWriteReplies' && request.method !== 'GET'
      ? response.destroy()
      : response.writeHead(answer.statusCode, answer.headers).end(answerBody);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(network, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    duringNextRequest: interruption => {
      network.beforeReply = () => {
        network.beforeReply = async () => {};
        return interruption();
      };
    },
    stop: () => proxy.close().closeAllConnections(),
  });
};
