/**
 * @file Makes each request use a new connection. Loading modules can block the event loop for longer
 * than the emulators' keep-alive timeout, after which a reused socket is already closed.
 */

const nodeFetch = globalThis.fetch;

globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, { ...init, headers });
};
