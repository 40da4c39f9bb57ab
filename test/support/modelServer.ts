/** @file A stub of a chat completions server on the loopback interface. */

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

export function sendCompletion(response, content, finishReason = 'stop') {
  const choice = { index: 0, finish_reason: finishReason, message: { role: 'assistant', content } };
  response.writeHead(200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify({ choices: [choice] }));
}

/** Resolves to the `ModelSettings` of the stub and the growing list of its requests. */
export async function startModelServer(handleResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      url: request.url,
      headers: request.headers,
      body: JSON.parse(await text(request)),
    });
    await handleResponse(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/v1`;
  return { requests, model: { url, name: 'own-model', apiKey: null, timeoutMs: 60_000 } };
}
