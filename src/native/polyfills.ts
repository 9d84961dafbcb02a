import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, and fontkit constructs one for `ascii` while it is being imported.
Object.assign(globalThis, { TextDecoder, TextEncoder });
