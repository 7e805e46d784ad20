// Checks the native projects as far as possible without Gradle or Xcode.

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NODE_MODULES = '../../node_modules';
const ANDROID_SOURCE = 'android/app/src/main';
const GRADLE_FILES = [
  'android/settings.gradle',
  'android/build.gradle',
  'android/app/build.gradle',
];

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Returns the first capture group of every match. */
function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function listFiles(directory) {
  return readdirSync(directory, { recursive: true }).map(name =>
    path.join(directory, name)
  );
}

function isNativeLibrary(name) {
  const entries = readdirSync(path.join(NODE_MODULES, name));
  return (
    name !== 'react-native' &&
    entries.some(entry => entry === 'android' || entry.endsWith('.podspec'))
  );
}

function findAutolinkingErrors() {
  const configJson = execFileSync(process.execPath, [
    path.join(NODE_MODULES, 'react-native/cli.js'),
    'config',
  ]);
  const linkedLibraries = JSON.parse(configJson).dependencies;
  const { dependencies } = JSON.parse(readText('package.json'));
  const libraries = Object.keys(dependencies).filter(isNativeLibrary);
  console.log(`Checked autolinking of ${libraries.length} libraries`);
  return libraries.flatMap(name =>
    ['android', 'ios']
      .filter(platform => !linkedLibraries[name]?.platforms[platform])
      .map(platform => `${name} is not autolinked on ${platform}`)
  );
}

function findMissingPaths(sourceFile, paths) {
  console.log(`Checked ${paths.length} paths in ${sourceFile}`);
  return paths
    .filter(referencedPath => !existsSync(referencedPath))
    .map(missingPath => `${sourceFile} refers to missing ${missingPath}`);
}

function findGradlePathErrors(gradleFile) {
  const paths = findCaptures(
    readText(gradleFile),
    /(?:file|includeBuild)\(["']([^"']+)["']\)/g
  ).map(relativePath =>
    path.join(
      path.dirname(gradleFile),
      relativePath.replace('%OS-BIN%', 'linux64-bin')
    )
  );
  return findMissingPaths(gradleFile, paths);
}

function findXcodePathErrors() {
  const projectFile = 'ios/Wardline.xcodeproj/project.pbxproj';
  const paths = findCaptures(
    readText(projectFile),
    /(?:path|_FILE|_ENTITLEMENTS) = ((?:Wardline|\.\.)\/[^;]+);/g
  ).map(relativePath => path.join('ios', relativePath));
  return findMissingPaths(projectFile, paths);
}

function findManifestClassErrors() {
  const manifestFile = `${ANDROID_SOURCE}/AndroidManifest.xml`;
  const paths = findCaptures(
    readText(manifestFile),
    /android:name="\.(\w+)"/g
  ).map(name => `${ANDROID_SOURCE}/java/com/wardline/app/${name}.kt`);
  return findMissingPaths(manifestFile, paths);
}

function findAndroidResourceErrors() {
  const files = listFiles(ANDROID_SOURCE);
  const sourceText = files
    .filter(file => /\.(xml|kt)$/.test(file))
    .map(readText)
    .join('\n');
  const definedNames = new Set([
    ...files.map(file => path.parse(file).name),
    ...findCaptures(sourceText, /<(?:color|string|style) name="(\w+)"/g),
  ]);
  return findCaptures(sourceText, /(?:@\w+\/|\bR\.\w+\.|\/raw\/)(\w+)/g)
    .filter(name => !definedNames.has(name))
    .map(name => `Android resource ${name} is not defined`);
}

function findPatchErrors() {
  const moduleFile = `${NODE_MODULES}/react-native-encrypted-storage/android/src/main/java/com/emeraldsanto/encryptedstorage/RNEncryptedStorageModule.java`;
  return readText(moduleFile).includes('context.getSharedPreferences(')
    ? ['Secure storage falls back to plaintext. Run `npm run postinstall`.']
    : [];
}

const errors = [
  ...findAutolinkingErrors(),
  ...GRADLE_FILES.flatMap(findGradlePathErrors),
  ...findXcodePathErrors(),
  ...findManifestClassErrors(),
  ...findAndroidResourceErrors(),
  ...findPatchErrors(),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
}
