/** Reads an address that globalSetup.ts passes to the workers. */
export function getServerUrl(variableName: 'CONTROL_URL' | 'PREVIEW_URL'): string {
  const url = process.env[variableName];
  if (url === undefined) {
    throw new Error(`${variableName} is not set: run the tests through playwright.config.ts`);
  }
  return url;
}
