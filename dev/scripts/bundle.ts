// `npm run bundle`: builds, checks and compiles the release bundles, as Gradle and Xcode would.
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';

import {checkBundleSources} from './bundleContents';
import {EXPO_ENVIRONMENT} from './environment';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
// No native build uses these bundles, and the .invalid domain never resolves.
const API_URL = 'https://api.purlbook.invalid';

const buildBundle = (platform: string): void => {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  execFileSync(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      ...['--dev', 'false', '--minify', 'false'],
    ],
    {
      env: {...process.env, ...EXPO_ENVIRONMENT, API_URL},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  checkBundleSources(sources);

  execFileSync(
    HERMESC,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.info(
    `${bytecodePath}: ${sources.length} modules, ${megabytes.toFixed(1)} MB`,
  );
};

buildBundle('android');
buildBundle('ios');
