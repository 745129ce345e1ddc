import { Buffer } from 'buffer'

// jszip takes a stream as input only if this global exists when it loads, and Hermes has none.
globalThis.Buffer ??= Buffer
