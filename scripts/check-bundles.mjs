// Builds the release bundle of each platform and compiles it with Hermes, which
// finds imports and syntax that Jest and the browser preview accept.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);

function runCommand(executable, commandArguments) {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function buildBundle(platform, bundlePath, sourceMapPath) {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runCommand(process.execPath, [
    CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also give Hermes an unminified bundle.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
}

function assertNoForbiddenSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development files: ${forbiddenSources.join(', ')}`,
    );
  }
}

function compileBundle(bundlePath, bytecodePath) {
  // Resolved from React Native, which pins the compiler that matches its runtime.
  const hermescPath = createRequire(CLI_PATH).resolve(
    `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
  );
  // -w hides the warning that Hermes gives for each of React Native's globals.
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'build/bundles',
    platform,
  );
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;

  buildBundle(platform, bundlePath, sourceMapPath);
  assertNoForbiddenSources(sourceMapPath);
  compileBundle(bundlePath, path.join(outputDirectory, 'main.hbc'));
  console.log(`Release bundle check passed for platform=${platform}`);
}
