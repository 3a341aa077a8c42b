/** A failure that the app can explain. docs/sync.md lists each `code`. */
export class SyncError extends Error {
  constructor(code, message, cause) {
    super(message);
    this.name = 'SyncError';
    this.code = code;
    this.cause = cause;
  }
}
