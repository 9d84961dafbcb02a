/** Builds both release bundles, compiles them with hermesc, and checks that they hold nothing from dev/. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const UNSHIPPED_DIRECTORIES = [
  'dev',
  '__tests__',
  'server',
  'node_modules/react-native-web',
];

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runCommand('npx', [
    'react-native',
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundlePath,
    '--assets-dest',
    path.join(OUTPUT_DIRECTORY, platform),
    '--sourcemap-output',
    `${bundlePath}.map`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const unshippedPaths = sources
    .map(source =>
      path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source)),
    )
    .filter(source =>
      UNSHIPPED_DIRECTORIES.some(directory =>
        source.startsWith(`${directory}/`),
      ),
    );
  if (unshippedPaths.length > 0) {
    throw new Error(
      `The release bundle holds development code: platform=${platform} paths=${unshippedPaths.join(
        ',',
      )}`,
    );
  }
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules, ${(
      statSync(`${bundlePath}.hbc`).size / 1e6
    ).toFixed(1)} MB of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('android');
checkBundle('ios');
