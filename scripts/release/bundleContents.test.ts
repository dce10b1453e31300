import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { findDevelopmentContent, listBundledPackages } from './bundleContents';

describe('findDevelopmentContent', () => {
  it.each([
    'dev/fakes/fakeWifi.ts',
    'test/support/phone.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/library/node_modules/react-dom/index.js',
  ])('reports the module %s', (modulePath) => {
    expect(findDevelopmentContent({ code: '', modulePaths: [modulePath] })).toEqual([modulePath]);
  });

  it.each([TEST_PASSWORD, TEST_LOGINS.engineer.email])('reports the credential %s', (text) => {
    expect(findDevelopmentContent({ code: `a="${text}"`, modulePaths: [] })).toEqual([text]);
  });

  it("accepts the app's modules and a library's own dev directory", () => {
    const modulePaths = ['index.js', 'src/App.tsx', 'node_modules/library/dev/index.js'];

    expect(findDevelopmentContent({ code: '', modulePaths })).toEqual([]);
  });
});

describe('listBundledPackages', () => {
  it('names each package once, with its scope', () => {
    const modulePaths = [
      'src/App.tsx',
      'node_modules/axios/index.js',
      'node_modules/axios/lib/axios.js',
      'node_modules/@notifee/react-native/dist/index.js',
    ];

    expect(listBundledPackages({ code: '', modulePaths })).toEqual([
      'axios',
      '@notifee/react-native',
    ]);
  });
});
