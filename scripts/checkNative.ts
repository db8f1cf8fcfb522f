import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { dependencies } from '../package.json';
import { reportProblems } from './reportProblems';
import { PLATFORMS, runReactNative } from './runReactNative';

const CODEGEN_DIRECTORY = 'build/codegen';

/** The first group of each pattern is a method's name. */
const BILLING_MODULES = [
  {
    specPath: 'build/generated/ios/ReactCodegen/GiebelSpec/GiebelSpec.h',
    specPattern: /- \(void\)(\w+):[^;]+reject;/g,
    sourcePath: 'ios/Giebel/Billing/StoreBillingModule.mm',
    sourcePattern: /- \(void\)(\w+):/g,
  },
  {
    // Unlike Gradle, the CLI ignores codegenConfig.android.javaPackageName.
    specPath:
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeStoreBillingSpec.java',
    specPattern: /abstract void (\w+)\(/g,
    sourcePath:
      'android/app/src/main/java/de/giebel/app/billing/StoreBillingModule.kt',
    sourcePattern: /override fun (\w+)\(/g,
  },
];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function hasPodspec(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name =>
    name.endsWith('.podspec'),
  );
}

function findAutolinkingProblems(): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  console.log(`Autolinking: ${libraryNames.length} native libraries`);
  return PLATFORMS.flatMap(platform =>
    libraryNames
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`),
  );
}

function readMatches(filePath: string, pattern: RegExp): string[] {
  const matches = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
  if (matches.length === 0) {
    throw new Error(`${filePath} has no match for ${pattern}`);
  }
  return matches.flatMap(([, group]) => group ?? []);
}

function findCodegenProblems(): string[] {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runReactNative('codegen', `--outputPath=${CODEGEN_DIRECTORY}`);
  return BILLING_MODULES.flatMap(
    ({ specPath, specPattern, sourcePath, sourcePattern }) => {
      const requiredNames = readMatches(
        `${CODEGEN_DIRECTORY}/${specPath}`,
        specPattern,
      );
      const implementedNames = readMatches(sourcePath, sourcePattern);
      console.log(`Codegen: ${requiredNames.length} methods for ${sourcePath}`);
      return requiredNames
        .filter(name => !implementedNames.includes(name))
        .map(name => `${sourcePath} does not implement ${name}`);
    },
  );
}

function findXcodeProblems(): string[] {
  const filePaths = readMatches(
    'ios/Giebel.xcodeproj/project.pbxproj',
    /path = "?((?:Giebel|\.\.)\/[^";]+)/g,
  );
  console.log(`Xcode project: ${filePaths.length} files`);
  return filePaths
    .filter(filePath => !existsSync(`ios/${filePath}`))
    .map(
      filePath =>
        `The Xcode project refers to ${filePath}, which does not exist`,
    );
}

reportProblems([
  ...findAutolinkingProblems(),
  ...findCodegenProblems(),
  ...findXcodeProblems(),
]);
