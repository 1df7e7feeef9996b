import { AxiosError, create as createAxios } from 'axios';

/** A route value for which the request fails as it does without a network. */
export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

class ErrorReply {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

export function buildErrorReply(status, body?) {
  return new ErrorReply(status, body);
}

/**
 * Answers requests from `routes`, which a test may change at any time. A key is "METHOD /path". A
 * value is the response body, an error reply, NETWORK_FAILURE, or a function from the request to one.
 */
export function createFakeServer(routes) {
  const requests = [];

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);

    const handler = route in routes ? routes[route] : buildErrorReply(404, { code: 'not_found' });
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    if (reply === NETWORK_FAILURE) throw new AxiosError(route, AxiosError.ERR_NETWORK, config);
    if (reply instanceof ErrorReply) throw new AxiosError(route, undefined, config, null, reply);
    return { status: 200, data: reply, headers: {}, config };
  }

  return {
    routes,
    httpClient: createAxios({ adapter: handleRequest }),
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
