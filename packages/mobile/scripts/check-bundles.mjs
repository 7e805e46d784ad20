// Builds each platform's release bundle as Gradle and Xcode do, then checks
// its modules and its bytecode size.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const API_URL = 'https://alarm.example.com';
const OUTPUT_DIRECTORY = path.resolve('build/bundles');
const FORBIDDEN_PREFIXES = [
  'dev/',
  'test/',
  '../../node_modules/react-dom/',
  '../../node_modules/react-native-web/',
].map(directory => path.resolve(directory) + path.sep);

const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const require = createRequire(import.meta.url);
const hermescPath = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_BINARIES[process.platform]
);

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit', env: { ...process.env, WARDLINE_API_URL: API_URL } }
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(
    hermescPath,
    [
      '-w',
      '-O',
      '-output-source-map',
      '-emit-binary',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' }
  );
}

function findBundleErrors(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bytecodePath);
  console.log(
    `${platform}: ${sources.length} modules, ${size} bytes of bytecode`
  );

  const errors = sources
    .filter(source =>
      FORBIDDEN_PREFIXES.some(prefix => source.startsWith(prefix))
    )
    .map(source => `includes ${source}`);
  if (size > MAX_BYTECODE_BYTES) {
    errors.push(`exceeds ${MAX_BYTECODE_BYTES} bytes of bytecode`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(API_URL)) {
    errors.push('does not contain the value of WARDLINE_API_URL');
  }
  return errors.map(error => `The ${platform} bundle ${error}.`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const errors = ['android', 'ios'].flatMap(findBundleErrors);
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
}
