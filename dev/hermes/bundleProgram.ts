import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

/** `default` lowers the syntax for the older VM on npm; `hermes-stable` is what the phone gets. */
export type TransformProfile = 'default' | 'hermes-stable';

/** Returns one script that holds `entryFile` and its imports, resolved and transformed as by Metro. */
export async function bundleProgram(
  entryFile: string,
  transformProfile: TransformProfile,
  externalPackages: string[] = [],
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryFile],
    bundle: true,
    write: false,
    external: externalPackages,
    format: 'iife',
    platform: 'neutral',
    target: 'es2022',
    mainFields: ['react-native', 'browser', 'main', 'module'],
    conditions: ['react-native'],
    define: { 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  const result = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          dev: false,
          enableBabelRuntime: false,
          disableImportExportTransform: true,
          unstable_transformProfile: transformProfile,
        },
      ],
    ],
  });
  if (!result?.code) {
    throw new Error(`Babel returned no code for entryFile=${entryFile}`);
  }
  return result.code;
}
