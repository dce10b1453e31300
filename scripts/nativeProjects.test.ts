import { readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../app.json';
import { version } from '../package.json';
import { LANGUAGES } from '../src/localization/languages';
import { lightColors } from '../src/theme/colors';
import { fontFamilies } from '../src/theme/typography';

// The native projects repeat values of the app's source. These tests keep each pair equal.

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Rotorvia';

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function findMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => String(match[1]));
}

const infoPlist = readText(`${IOS_DIRECTORY}/Info.plist`);
const xcodeProject = readText('ios/Rotorvia.xcodeproj/project.pbxproj');
const sensorHosts = findMatches(readText('index.js'), /sensorUrl: 'http:\/\/(.+)'/g);

describe('iOS', () => {
  it("has the package's version in both configurations", () => {
    expect(findMatches(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
  });

  it('starts the registered component', () => {
    expect(readText(`${IOS_DIRECTORY}/AppDelegate.swift`)).toContain(`ModuleName: "${appName}"`);
  });

  it.each(Object.values(fontFamilies))('copies and registers the font %s', (fontFamily) => {
    expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources`);
    expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
  });

  it.each(LANGUAGES)('translates every permission text into %s', (language) => {
    const strings = readText(`${IOS_DIRECTORY}/${language}.lproj/InfoPlist.strings`);

    expect(findMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual(
      findMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g),
    );
  });

  it('has a transport security exception for the sensor only', () => {
    const exceptionPattern = /<key>(.+)<\/key>\s*<dict>\s*<key>NSExceptionAllowsInsecureHTTPLoads/g;

    expect(findMatches(infoPlist, exceptionPattern)).toEqual(sensorHosts);
  });
});

describe('Android', () => {
  it('starts the registered component', () => {
    const activity = readText(`${ANDROID_DIRECTORY}/java/com/rotorvia/app/MainActivity.kt`);

    expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  it.each(Object.values(fontFamilies))('has a font file named after %s', (fontFamily) => {
    expect(readdirSync('src/assets/fonts')).toContain(`${fontFamily}.ttf`);
  });

  it("declares the app's languages", () => {
    const localeConfig = readText(`${ANDROID_DIRECTORY}/res/xml/locale_config.xml`);

    expect(findMatches(localeConfig, /<locale android:name="(.+)"/g)).toEqual(LANGUAGES);
  });

  it.each(['primary', 'header', 'background'] as const)("has the theme's %s colour", (name) => {
    const colors = readText(`${ANDROID_DIRECTORY}/res/values/colors.xml`);

    expect(colors).toContain(`<color name="${name}">${lightColors[name]}</color>`);
  });

  it('allows cleartext to the sensor only in a release', () => {
    const securityConfig = readText(`${ANDROID_DIRECTORY}/res/xml/network_security_config.xml`);

    expect(findMatches(securityConfig, />(.+)<\/domain>/g)).toEqual(sensorHosts);
  });
});
