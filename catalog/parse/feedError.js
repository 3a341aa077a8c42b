/** A fault in a feed file's content, as opposed to a fault in the importer. */
export class FeedError extends Error {
  name = 'FeedError';
}
