import * as box from '../../../src/engine/canvas/box';
import * as drag from '../../../src/engine/canvas/drag';
import * as hitTest from '../../../src/engine/canvas/hitTest';
import * as snapping from '../../../src/engine/canvas/snapping';
import * as strokeSamples from '../../../src/engine/canvas/strokeSamples';
import * as viewport from '../../../src/engine/canvas/viewport';

/** Returns the paths of the values in `scope`, and in their closures, that the UI thread could not use. */
function findUnusableValues(scope, path = '') {
  return Object.entries(scope).flatMap(([name, value]) => {
    if (typeof value !== 'function') {
      // A worklet captures its closure where it is defined, so a callee defined later is undefined.
      return value === undefined ? [path + name] : [];
    }
    return value.__workletHash
      ? findUnusableValues(value.__closure ?? {}, `${path}${name}.`)
      : [path + name];
  });
}

// A browser runs worklets as ordinary functions, so only this test would notice the crash.
it.each(
  Object.entries({ box, drag, hitTest, snapping, strokeSamples, viewport }),
)('compiles %s to worklets that call only worklets', (_name, moduleExports) => {
  expect(findUnusableValues(moduleExports)).toEqual([]);
});
