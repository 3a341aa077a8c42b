/**
 * Item names that make the model stub misbehave for the request that contains one. The stub keeps
 * no state, so test files that run in parallel cannot affect each other. They also work when typed
 * into a list in the preview.
 */
export const FAILURE_TRIGGERS = {
  unknownCategory: 'stub:unknown-category',
  tooFewCategories: 'stub:too-few-categories',
  tooManyCategories: 'stub:too-many-categories',
  malformedJson: 'stub:malformed-json',
  wrongShape: 'stub:wrong-shape',
  truncatedAnswer: 'stub:truncated-answer',
  noChoices: 'stub:no-choices',
  refusal: 'stub:refusal',
  contentFilter: 'stub:content-filter',
  unauthorized: 'stub:unauthorized',
  rateLimited: 'stub:rate-limited',
  serverError: 'stub:server-error',
  droppedConnection: 'stub:dropped-connection',
  noResponse: 'stub:no-response',
  stalledBody: 'stub:stalled-body',
};
