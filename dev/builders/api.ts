type Call = <Answer>(path: string, body?: object) => Promise<Answer>;

/** Each call gives the answer's body, and rejects unless the server accepted it. */
export type Api = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

export function createApi(serverUrl: string, token?: string): Api {
  const call =
    (method: string): Call =>
    async (path, body) => {
      const response = await fetch(serverUrl + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(`${method} ${path} got ${response.status}: ${text}`);
      }
      const isJson = response.headers.get('content-type')?.includes('json');
      return isJson ? JSON.parse(text) : text;
    };

  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
