// The TextCodec of Node and of a Worker.
import type { TextCodec } from './WasmEngine';

export const UTF8_CODEC: TextCodec = {
  encode: (text) => new TextEncoder().encode(text),
  // A byte-order mark is kept, as the phone's binding keeps it.
  decode: (bytes) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),
};
