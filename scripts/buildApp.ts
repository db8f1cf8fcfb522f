import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { findBundleProblems } from './findBundleProblems';
import { reportProblems } from './reportProblems';
import { PLATFORMS, runReactNative } from './runReactNative';

const OUTPUT_DIRECTORY = 'build';
const URL_VARIABLE_NAMES = ['API_URL', 'TERMS_URL', 'PRIVACY_URL'];
const HERMESC_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** The app makes the same check, but only at launch. */
function findConfigProblems(): string[] {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  return URL_VARIABLE_NAMES.filter(
    name => !process.env[name]?.startsWith('https://'),
  ).map(
    name =>
      `${name} must be an https URL in .env or the environment, received "${process.env[name] ?? ''}"`,
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_BY_HOST[host]) {
    console.warn(
      `${bytecodePath} is skipped: hermes-compiler has no binary for ${host}`,
    );
    return;
  }
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[host]}`,
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
  );
  console.log(`${bytecodePath}: ${formatFileSize(bytecodePath)}`);
}

function buildBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    // Metro's cache key does not cover the variables that Babel inlines.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  );
  console.log(`${bundlePath}: ${formatFileSize(bundlePath)}`);
  compileBytecode(bundlePath, `${OUTPUT_DIRECTORY}/${platform}.hbc`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  reportProblems(
    findBundleProblems(statSync(bundlePath).size, sources).map(
      problem => `${bundlePath} ${problem}`,
    ),
  );
}

const configProblems = findConfigProblems();
reportProblems(configProblems);
if (configProblems.length === 0) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  PLATFORMS.forEach(buildBundle);
}
