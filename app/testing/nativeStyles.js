import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/**
 * Compiles the app's classes for this platform and switches NativeWind on, which under Jest it otherwise is not.
 * Returns the compiled rules, by class.
 */
export const applyNativeStyles = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '-i', 'global.css'],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: 'pipe',
    },
  );
  const compiled = cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  injectData(compiled);
  return compiled.rules;
};
