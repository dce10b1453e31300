import type * as Babel from '@babel/core';

/** Uses babel.config.js, as Metro does. Babel is reloaded, because it caches a preset's result. */
function compileEntryPoint(apiUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, ROTORVIA_API_URL: apiUrl });
  jest.resetModules();
  return jest.requireActual<typeof Babel>('@babel/core').transformFileSync('index.js')?.code;
}

afterEach(() => jest.restoreAllMocks());

it('inlines the address without its trailing slash', () => {
  expect(compileEntryPoint('https://plant.example/api/')).toContain('"https://plant.example/api"');
});

it.each([undefined, '', 'plant.example', 'http://plant.example'])(
  'fails the build when ROTORVIA_API_URL is %p',
  (apiUrl) => {
    expect(() => compileEntryPoint(apiUrl)).toThrow('Set ROTORVIA_API_URL to the HTTPS address');
  },
);
