import { filterNativePackages, findAutolinkingProblems } from './autolinking';

it('counts a package as native if it has a podspec', () => {
  expect(filterNativePackages(['axios', 'react-native', 'react-native-keychain'])).toEqual([
    'react-native-keychain',
  ]);
});

it('reports a native dependency that one platform does not link', () => {
  const problems = findAutolinkingProblems({ android: ['react-native-keychain'], ios: [] });

  expect(problems.filter((problem) => problem.includes('keychain'))).toEqual([
    'react-native-keychain is not linked on ios',
  ]);
});

it('requires the barcode scanner on Android only', () => {
  const problems = findAutolinkingProblems({ android: [], ios: [] });

  expect(problems.filter((problem) => problem.includes('barcode'))).toEqual([
    'react-native-vision-camera-barcode-scanner is not linked on android',
  ]);
});
