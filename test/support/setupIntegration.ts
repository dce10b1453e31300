import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

const printOriginal = { error: console.error, warn: console.warn };

function ignoreConsoleMessage(level: 'error' | 'warn', ignoredText: string) {
  jest.spyOn(console, level).mockImplementation((message, ...details) => {
    if (!String(message).includes(ignoredText)) printOriginal[level](message, ...details);
  });
}

beforeEach(() => {
  // The app reacts to a real server at times that no test controls.
  ignoreConsoleMessage('error', 'not wrapped in act(');
  // react-native-modal still uses it.
  ignoreConsoleMessage('warn', 'InteractionManager has been deprecated');
});
