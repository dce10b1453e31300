// Hermes lacks these, so a test that depends on one must fail here too.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
