import { createRandomId } from './create-random-id';

test('encodes the random bytes with characters that are safe in a route', () => {
  expect(createRandomId((bytes) => bytes.fill(0xfb))).toBe('-_v7-_v7-_v7-_v7');
});
