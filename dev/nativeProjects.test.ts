// The native projects repeat values whose source is elsewhere in the repository.
import {readFileSync} from 'node:fs';

import {version} from '../package.json';
import {darkColors, fonts, lightColors} from '../src/styles/tokens';

const ANDROID_MAIN = 'android/app/src/main';
const INFO_PLIST = 'ios/Purlbook/Info.plist';
const XCODE_PROJECT = 'ios/Purlbook.xcodeproj/project.pbxproj';

const readText = (path: string) => readFileSync(path, 'utf8');

const readIosColors = (name: string): string[] =>
  JSON.parse(
    readText(`ios/Purlbook/Images.xcassets/${name}.colorset/Contents.json`),
  ).colors.map(({color}: {color: {components: Record<string, string>}}) => {
    const {red, green, blue} = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });

const listPermissionKeys = (path: string) =>
  readText(path).match(/NS\w+UsageDescription/g);

describe.each(Object.values(fonts))('the font %s', fontName => {
  const fileName = `${fontName}.ttf`;

  test('is an Android asset that equals its source', () => {
    const expectedContents = readFileSync(`assets/fonts/${fileName}`);

    const contents = readFileSync(`${ANDROID_MAIN}/assets/fonts/${fileName}`);

    expect(contents.equals(expectedContents)).toBe(true);
  });

  test('is copied into the iOS app', () => {
    expect(readText(XCODE_PROJECT)).toContain(`${fileName} in Resources`);
  });

  test('is registered in Info.plist', () => {
    expect(readText(INFO_PLIST)).toContain(`<string>${fileName}</string>`);
  });
});

test.each([
  ['values', 'background', lightColors.background],
  ['values', 'primary', lightColors.primary],
  ['values-night', 'background', darkColors.background],
  ['values-night', 'primary', darkColors.primary],
])('the Android color %s/%s equals its token', (directory, name, color) => {
  expect(readText(`${ANDROID_MAIN}/res/${directory}/colors.xml`)).toContain(
    `<color name="${name}">${color}</color>`,
  );
});

test.each([
  ['Background', 'background'],
  ['AccentColor', 'primary'],
] as const)('the iOS color %s equals the %s tokens', (name, token) => {
  expect(readIosColors(name)).toEqual([lightColors[token], darkColors[token]]);
});

test('both iOS configurations have the version in package.json', () => {
  const versions = readText(XCODE_PROJECT).match(
    /(?<=MARKETING_VERSION = )[^;]+/g,
  );

  expect(versions).toEqual([version, version]);
});

test.each(['en', 'ko'])('every iOS permission has a text in %s', language => {
  const expectedKeys = listPermissionKeys(INFO_PLIST);

  const keys = listPermissionKeys(
    `ios/Purlbook/${language}.lproj/InfoPlist.strings`,
  );

  expect(keys).toEqual(expectedKeys);
});
