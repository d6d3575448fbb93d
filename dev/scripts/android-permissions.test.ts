import { mergePermissions } from './android-permissions';

const REQUEST = '<uses-permission\n  android:name="CAMERA" />';
const REMOVAL = '<uses-permission android:name="CAMERA" tools:node="remove"/>';

test.each([
  ['a request that nothing removes remains', [REQUEST], ['CAMERA']],
  ['a removal cancels a request of lower priority', [REQUEST, REMOVAL], []],
  ['a removal leaves a request of higher priority', [REMOVAL, REQUEST], ['CAMERA']],
  ['a request in a comment does not count', [`<!-- ${REQUEST} -->`], []],
  ['an SDK 23 request counts', ['<uses-permission-sdk-23 android:name="NFC"/>'], ['NFC']],
])('%s', (_, manifests, expectedPermissions) => {
  expect(mergePermissions(manifests)).toEqual(expectedPermissions);
});
