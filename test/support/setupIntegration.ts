import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The app reacts to a real server at times that no test controls, so updates outside act() are
// expected here. Every other console error still prints.
const printError = console.error;
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((message, ...details) => {
    if (!String(message).includes('not wrapped in act(')) printError(message, ...details);
  });
});
