import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** No request reaches this address, because the adapter answers each one. */
export const FAKE_API_URL = 'http://127.0.0.1';

interface FakeRequest {
  config: InternalAxiosRequestConfig;
  respond(body: object | string): void;
  fail(): void;
}

/**
 * Replaces the transport of the axios instances created after this call, for tests on a fake
 * clock. Returns the requests so far. Each waits for the test, its timeout or its abort signal.
 */
export function installFakeHttpAdapter(): FakeRequest[] {
  const requests: FakeRequest[] = [];
  jest.replaceProperty(
    axios.defaults,
    'adapter',
    (config: InternalAxiosRequestConfig) =>
      new Promise((resolve, reject) => {
        const fail = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
        if (config.timeout) setTimeout(fail, config.timeout);
        config.signal?.addEventListener?.('abort', fail);
        requests.push({
          config,
          fail,
          respond(body) {
            const data = typeof body === 'string' ? body : JSON.stringify(body);
            resolve({ data, status: 200, statusText: 'OK', headers: {}, config });
          },
        });
      }),
  );
  return requests;
}
