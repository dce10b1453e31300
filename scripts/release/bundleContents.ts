import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';

export interface Bundle {
  code: string;
  /** Relative to the project's root, with forward slashes. */
  modulePaths: string[];
}

const DEVELOPMENT_MODULE_PATTERN =
  /^(bench|dev|e2e|scripts|server|test)\/|node_modules\/(react-native-web|react-dom)\//;
const PACKAGE_NAME_PATTERN = /^node_modules\/((?:@[^/]+\/)?[^/]+)\//;
const TEST_CREDENTIALS = [TEST_PASSWORD, ...Object.values(TEST_LOGINS).map(({ email }) => email)];

export function findDevelopmentContent({ code, modulePaths }: Bundle): string[] {
  return [
    ...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...TEST_CREDENTIALS.filter((credential) => code.includes(credential)),
  ];
}

export function listBundledPackages({ modulePaths }: Bundle): string[] {
  const names = modulePaths.flatMap(
    (modulePath) => PACKAGE_NAME_PATTERN.exec(modulePath)?.[1] ?? [],
  );
  return [...new Set(names)];
}
