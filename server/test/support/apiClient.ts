import supertest from 'supertest';

/** The type of a response schema after JSON serialisation. */
type Serialized<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: Serialized<Value[Key]> }
    : Value;

interface ApiResponse<Body = unknown> {
  status: number;
  headers: Record<string, string>;
  body: Serialized<Body>;
  text: string;
}

export type HttpMethod = 'get' | 'head' | 'post' | 'patch' | 'delete';
export type ApiClient = ReturnType<typeof createApiClient>;

/** Resolves for every status. A string `body` is sent as it is, and an object as JSON. */
export function createApiClient(baseUrl: string, headers: Record<string, string> = {}) {
  async function send<Body = unknown>(
    method: HttpMethod,
    path: string,
    body?: object | string,
  ): Promise<ApiResponse<Body>> {
    return supertest(baseUrl)[method](path).type('json').set(headers).send(body);
  }

  return {
    send,
    get: <Body = unknown>(path: string) => send<Body>('get', path),
    post: <Body = unknown>(path: string, body?: object | string) => send<Body>('post', path, body),
    patch: <Body = unknown>(path: string, body: object | string) => send<Body>('patch', path, body),
    delete: (path: string) => send('delete', path),
    withHeaders: (extraHeaders: Record<string, string>) =>
      createApiClient(baseUrl, { ...headers, ...extraHeaders }),
    withToken: (token: string) =>
      createApiClient(baseUrl, { ...headers, Authorization: `Bearer ${token}` }),
  };
}

/** For arranging data: returns the body, or throws if the request failed. */
export async function getSuccessBody<Body>(request: Promise<ApiResponse<Body>>) {
  const { status, body, text } = await request;
  if (status >= 300) {
    throw new Error(`Expected a successful status, received ${status}: ${text}`);
  }
  return body;
}
