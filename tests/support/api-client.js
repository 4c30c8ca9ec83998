// A small client for the API, for tests and benchmarks.

// Each call gives { status, body, headers }. Under `.ok` the same calls give the body, and throw at a refusal.
export function apiClient(url, token) {
  async function request(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : text, headers: response.headers };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await request(method, path, ...rest);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  const verbs = (send) => ({
    get: (path, headers) => send('GET', path, undefined, headers),
    delete: (path, headers) => send('DELETE', path, undefined, headers),
    post: (...call) => send('POST', ...call),
    put: (...call) => send('PUT', ...call),
    patch: (...call) => send('PATCH', ...call),
  });

  return { token, request, ...verbs(request), ok: verbs(succeed) };
}
