import type { FakeServices, FakeServicesOptions } from '../fakes/createFakeServices';

const DEFAULT_CONTROL_URL = 'http://127.0.0.1:4100';

export type PhoneOptions = Pick<FakeServicesOptions, 'phoneId' | 'platform' | 'permissions'>;

declare global {
  interface Window {
    /** Set by a browser test before phone.html loads. */
    phoneOptions?: PhoneOptions;
    /** Set by phone.html, so that the panel and the browser tests can script the phone. */
    fakeServices: FakeServices;
  }
}

/** Reads `?controlUrl=…`. The fake phone reaches the server and the sensors through it. */
export function readControlUrl(): string {
  return new URLSearchParams(window.location.search).get('controlUrl') ?? DEFAULT_CONTROL_URL;
}
