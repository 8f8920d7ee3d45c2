import {checkBundleSources} from './bundleContents';

test('rejects a bundle with a file from dev/, and names the file', () => {
  const sources = ['/index.js', '/dev/fakes/FakeStorage.ts'];

  expect(() => checkBundleSources(sources)).toThrow(
    '/dev/fakes/FakeStorage.ts',
  );
});

test("accepts a library's own dev directory", () => {
  const sources = ['/index.js', '/node_modules/expo/src/dev/index.ts'];

  expect(() => checkBundleSources(sources)).not.toThrow();
});

test('rejects sources in an unknown path format', () => {
  const sources = ['/home/purlbook/index.js'];

  expect(() => checkBundleSources(sources)).toThrow('does not list /index.js');
});
