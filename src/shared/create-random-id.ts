const ID_BYTE_COUNT = 12;

/** 96 random bits in 16 characters of base64url. A stored row holds three ids, so UUIDs would add a third to it. */
export function createRandomId(
  fillRandomBytes: (bytes: Uint8Array<ArrayBuffer>) => unknown,
): string {
  const bytes = new Uint8Array(ID_BYTE_COUNT);
  fillRandomBytes(bytes);
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_');
}
