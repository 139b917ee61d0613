import fc from 'fast-check';
import { decodeBase64, encodeBase64 } from './base64';

describe('encodeBase64', () => {
  it('encodes the RFC 4648 test vector', () => {
    expect(encodeBase64(Uint8Array.of(0x66, 0x6f, 0x6f, 0x62))).toBe('Zm9vYg==');
  });

  it('encodes only the bytes of a view', () => {
    expect(encodeBase64(Uint8Array.of(0, 0x66, 0x6f, 0).subarray(1, 3))).toBe('Zm8=');
  });

  it('encodes more bytes than one call accepts as arguments', () => {
    const bytes = new Uint8Array(999_999).fill(0xff);

    expect(encodeBase64(bytes)).toBe('/'.repeat(1_333_332));
  });
});

describe('decodeBase64', () => {
  it('inverts encodeBase64', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 20_000, size: 'max' }), bytes => {
        expect(decodeBase64(encodeBase64(bytes))).toEqual(bytes);
      }),
      { numRuns: 20 },
    );
  });

  it('throws for text that is not base64', () => {
    expect(() => decodeBase64('%%%')).toThrow();
  });
});
