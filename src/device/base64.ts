// Hermes implements both, but React Native's types omit them.
declare function atob(text: string): string;
declare function btoa(binary: string): string;

/** Bytes per String.fromCharCode call. Engines limit the number of arguments of one call. */
const BLOCK_LENGTH = 8192;

export function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  const byteCount = binary.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let start = 0; start < bytes.length; start += BLOCK_LENGTH) {
    // Reflect.apply reads the block natively; spread syntax would run an iterator for every byte.
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + BLOCK_LENGTH));
  }
  return btoa(binary);
}
