import { once } from 'node:events';
import { createServer, request as httpRequest } from 'node:http';
import { backend } from './backend';

function forward(request, response) {
  const { url, method, headers } = request;
  const onward = httpRequest(
    backend.apiUrl + url,
    { method, headers },
    answer =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
  );
  request.pipe(onward).on('error', () => response.destroy());
  response.on('close', () => onward.destroy());
}

const hangUp = (_request, response) => response.destroy();

/**
 * One phone's way to the server. Nothing passes while its network is down.
 * A rule names the requests that it takes by how they start, such as `GET /reports`.
 */
export async function openLink(network) {
  const requests = [];
  let rules = [];
  let stalled = [];

  const proxy = createServer((request, response) => {
    const line = `${request.method} ${request.url}`;
    requests.push(line);
    const rule = rules.findLast(({ start }) => line.startsWith(start));
    const handle = network.status().reachable
      ? (rule?.handle ?? forward)
      : hangUp;
    handle(request, response);
  });
  // An idle connection that closes just as a busy test reuses it would fail that test.
  proxy.keepAliveTimeout = 0;
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const addRule = (start, handle) => rules.push({ start, handle });

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    drop: start => addRule(start, hangUp),
    stall: start =>
      addRule(start, (request, response) =>
        stalled.push({ request, response }),
      ),
    answer: (start, status, body) =>
      addRule(start, (_request, response) =>
        response
          .writeHead(status, { 'content-type': 'application/json' })
          .end(JSON.stringify(body)),
      ),
    /** Drops every rule, and lets the stalled requests through. */
    restore() {
      stalled.forEach(({ request, response }) => forward(request, response));
      stalled = [];
      rules = [];
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
