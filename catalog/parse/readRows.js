import { SaxesParser } from 'saxes';
import {
  FIELDS_BY_ELEMENT_NAME,
  LISTS_BY_ELEMENT_NAME,
  REPEATED_FIELDS,
  ROW_CONTAINERS,
  UNUSED_ELEMENT_NAMES,
} from './dialects.js';
import { FeedError } from './feedError.js';

const HTML_PATTERN = /^\s*(<(\?xml|!--)[^>]*>\s*)*<(!doctype html|html|head|body)\b/i;

const UNUSED_ELEMENT_PATTERN = new RegExp(
  `<(${UNUSED_ELEMENT_NAMES.join('|')})>[^<&\\n]*</\\1>`,
  'g',
);

function describeElement(tagName) {
  const name = tagName.toLowerCase();
  const field = FIELDS_BY_ELEMENT_NAME.get(name) ?? null;
  return {
    tagName,
    name,
    field,
    isRepeated: REPEATED_FIELDS.includes(field),
    container: ROW_CONTAINERS.get(name) ?? null,
    listProperty: LISTS_BY_ELEMENT_NAME.get(name) ?? null,
    successor: null,
  };
}

/** Returns a function from each opening tag's name, in document order, to its description. */
function createElementLookup() {
  const elementsByTagName = new Map();
  let previous = describeElement('');
  return (tagName) => {
    // Rows repeat one order of tags, and comparing with the expected name is cheaper than hashing.
    if (previous.successor?.tagName !== tagName) {
      if (!elementsByTagName.has(tagName)) {
        elementsByTagName.set(tagName, describeElement(tagName));
      }
      previous.successor = elementsByTagName.get(tagName);
    }
    previous = previous.successor;
    return previous;
  };
}

function setField(scope, { field, isRepeated }, value) {
  if (scope[field] === undefined) {
    scope[field] = value;
  } else if (isRepeated) {
    scope[field] += `\n${value}`;
  }
}

/**
 * Calls `onRow(row, header, containerType)` for each row element of any dialect. A row maps field
 * names to trimmed, non-empty text; a promotion row also has `groups`, `items` and `giftItems`.
 * `header` holds the latest value of each field outside the rows, such as the current subchain.
 * Returns `{ header, containerType, unknownPath }`, where `unknownPath` is the deepest path outside
 * the rows that has no known field.
 */
export function readRows(xml, onRow) {
  if (HTML_PATTERN.test(xml.slice(0, 1000))) {
    throw new FeedError('an HTML page, not a feed');
  }
  const lookUpElement = createElementLookup();
  const header = {};
  // `scopes[i]` receives the fields that are children of `openElements[i]`.
  const openElements = [describeElement('')];
  const scopes = [header];
  let containerType = null;
  let unknownPath = [];
  let rowDepth = 0;
  let currentField = null;
  let text = '';

  function openScope(element, parent, parentScope) {
    if (rowDepth > 0) {
      if (parent.listProperty === null) {
        return parentScope;
      }
      const child = {};
      (parentScope[parent.listProperty] ??= []).push(child);
      return child;
    }
    if (parent.container !== null) {
      if (element.name !== parent.container.rowName) {
        throw new FeedError(`unknown dialect: <${element.tagName}> in <${parent.tagName}>`);
      }
      rowDepth = openElements.length;
      return {};
    }
    containerType = element.container?.type ?? containerType;
    if (element.field === null && openElements.length > unknownPath.length) {
      unknownPath = [...openElements.slice(1), element].map(({ tagName }) => tagName);
    }
    return header;
  }

  function appendText(chunk) {
    text += chunk;
  }

  const parser = new SaxesParser();
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name }) => {
    const element = lookUpElement(name);
    const parentIndex = openElements.length - 1;
    scopes.push(openScope(element, openElements[parentIndex], scopes[parentIndex]));
    openElements.push(element);
    currentField = element.field;
    // Without a handler, saxes does not copy the indentation and the fields that are not read.
    if (currentField !== null) {
      text = '';
      parser.on('text', appendText);
    }
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    const scope = scopes.pop();
    if (currentField !== null) {
      const value = text.trim();
      if (scope === header) {
        header[currentField] = value;
      } else if (value !== '') {
        setField(scope, element, value);
      }
      currentField = null;
      parser.off('text');
    }
    if (openElements.length === rowDepth) {
      rowDepth = 0;
      onRow(scope, header, containerType);
    }
  });
  parser.on('error', (error) => {
    throw new FeedError(`malformed XML at ${error.message}`);
  });
  // These are nearly half of a price file, and a regular expression skips them faster than saxes.
  parser.write(xml.trimStart().replace(UNUSED_ELEMENT_PATTERN, '')).close();
  return { header, containerType, unknownPath };
}
