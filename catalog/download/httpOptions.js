/** With these values, a request's last attempt outlasts laibcatalog's hourly four-minute silence. */
export const DEFAULT_HTTP_OPTIONS = {
  concurrency: 4,
  timeoutMs: 60_000,
  retryCount: 4,
  minBackoffMs: 2000,
};
