import { classifyItem } from '../../core/classifier/classifyItem.js';
import { FAILURE_TRIGGERS } from './failureTriggers.js';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

export function sendError(response, status, message) {
  response
    .writeHead(status, JSON_HEADERS)
    .end(JSON.stringify({ error: { message, type: 'stub_error', param: null, code: null } }));
}

function sendChoices(response, choices) {
  const created = Math.floor(Date.now() / 1000);
  const completion = { id: 'stub', object: 'chat.completion', created, model: 'stub', choices };
  response.writeHead(200, JSON_HEADERS).end(JSON.stringify(completion));
}

function sendMessage(response, { content = null, refusal = null, finishReason = 'stop' }) {
  const message = { role: 'assistant', content, refusal };
  sendChoices(response, [{ index: 0, message, logprobs: null, finish_reason: finishReason }]);
}

function sendCategories(response, categories) {
  sendMessage(response, { content: JSON.stringify({ categories }) });
}

/**
 * Answers a sortCategories chat request with the on-device classifier, or with the failure that a
 * name triggers. Failures quote the names, as a provider's may, so tests can check the logs for them.
 */
export function respondToChat(response, { messages }) {
  const names = JSON.parse(messages.at(-1).content).map((item) => item.name);
  const categories = names.map((name) => classifyItem(name).category);
  const trigger = Object.values(FAILURE_TRIGGERS).find((name) => names.includes(name));
  const quotedNames = names.join(', ');

  switch (trigger) {
    case FAILURE_TRIGGERS.unknownCategory:
      return sendCategories(response, categories.with(names.indexOf(trigger), 'electronics'));
    case FAILURE_TRIGGERS.tooFewCategories:
      return sendCategories(response, categories.slice(1));
    case FAILURE_TRIGGERS.tooManyCategories:
      return sendCategories(response, [...categories, 'other']);
    case FAILURE_TRIGGERS.malformedJson:
      return sendMessage(response, { content: `${quotedNames} are groceries.` });
    case FAILURE_TRIGGERS.wrongShape:
      return sendCategories(response, quotedNames);
    case FAILURE_TRIGGERS.truncatedAnswer:
      return sendMessage(response, { content: '{"categories":["dai', finishReason: 'length' });
    case FAILURE_TRIGGERS.noChoices:
      return sendChoices(response, []);
    case FAILURE_TRIGGERS.refusal:
      return sendMessage(response, { refusal: `I cannot categorize ${quotedNames}.` });
    case FAILURE_TRIGGERS.contentFilter:
      return sendMessage(response, { finishReason: 'content_filter' });
    case FAILURE_TRIGGERS.unauthorized:
      return sendError(response, 401, `The API key may not process ${quotedNames}.`);
    case FAILURE_TRIGGERS.rateLimited:
      return sendError(response, 429, `Rate limit reached at ${quotedNames}.`);
    case FAILURE_TRIGGERS.serverError:
      return sendError(response, 500, `Failed to process ${quotedNames}.`);
    case FAILURE_TRIGGERS.droppedConnection:
      return response.destroy();
    case FAILURE_TRIGGERS.noResponse:
      return undefined;
    case FAILURE_TRIGGERS.stalledBody:
      return response.writeHead(200, JSON_HEADERS).write('{');
    default:
      return sendCategories(response, categories);
  }
}
