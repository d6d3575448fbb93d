/** An operation that was refused before it changed anything. `message` is shown to the user. */
export class RefusalError extends Error {
  override name = 'RefusalError';
}
