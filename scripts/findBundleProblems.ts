import path from 'node:path';

const MAX_BUNDLE_BYTES = 5_000_000;
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;

/** Returns the reasons why a minified bundle must not be released. */
export function findBundleProblems(
  byteCount: number,
  modulePaths: string[],
): string[] {
  const problems = modulePaths
    .map(modulePath => path.relative('.', modulePath).replaceAll(path.sep, '/'))
    .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `contains ${modulePath}, which is not release code`);
  if (byteCount >= MAX_BUNDLE_BYTES) {
    problems.push(
      `has ${byteCount} bytes, and must have fewer than ${MAX_BUNDLE_BYTES}`,
    );
  }
  return problems;
}
