import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Starts NativeWind's native runtime, which is off under Jest. Returns the rules by class name. */
export function enableNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [
      'node_modules/tailwindcss/lib/cli.js',
      '--input',
      'global.css',
      '--no-autoprefixer',
    ],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  );
  const styleSheet = cssToReactNativeRuntime(css, { inlineRem: 16 });
  injectData(styleSheet);
  return styleSheet.rules;
}
