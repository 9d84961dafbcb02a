import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { createInputReader, type InputReader } from '../benchmark/inputs';
import { bundleProgram } from './bundleProgram';

export interface CheckHost {
  readInput: InputReader;
  awaitResult(result: Promise<void>): void;
}

/** What a bare V8 context has and the Hermes of React Native 0.86 lacks. */
const MISSING_BUILT_INS = [
  'globalThis.WebAssembly',
  'globalThis.SharedArrayBuffer',
  'globalThis.Atomics',
  'globalThis.FinalizationRegistry',
  'globalThis.Iterator',
  'Intl.Segmenter',
  'Intl.PluralRules',
  'Intl.ListFormat',
  'Intl.RelativeTimeFormat',
  'Intl.DisplayNames',
  'Intl.Locale',
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Uint8Array.fromBase64',
  'Uint8Array.prototype.toBase64',
  'Object.getPrototypeOf(Uint8Array).prototype.toSorted',
];

/**
 * Node, Jest and Chromium all have globals that the phone lacks, such as `TextDecoder`. This runs
 * the bundled engine in a context without them, so that a use of one fails here first.
 */
async function checkEngine(): Promise<void> {
  const program = await bundleProgram(
    path.join(__dirname, 'checkProgram.ts'),
    'hermes-stable',
  );
  await new Promise<void>(awaitResult => {
    const checkHost: CheckHost = {
      readInput: createInputReader(undefined),
      awaitResult,
    };
    const context = createContext({
      checkHost,
      console,
      setTimeout,
      clearTimeout,
      atob,
      btoa,
    });
    MISSING_BUILT_INS.forEach(name => runInContext(`delete ${name}`, context));
    runInContext(program, context, { filename: 'engine.bundle.js' });
  });
}

checkEngine().catch(error => {
  console.error(error.stack);
  process.exitCode = 1;
});
