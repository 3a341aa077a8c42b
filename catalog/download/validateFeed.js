import { decodeFeed } from '../parse/decodeFeed.js';
import { PortalError } from './portalError.js';

const ROOT_ELEMENT_PATTERN = /^\s*(?:<[?!][^>]*>\s*)*<([\w:]+)(?:\s[^>]*?)?(\/?)>/;

/** Throws unless `bytes` hold a whole XML document. Its rows are left to the parser. */
export function validateFeed(bytes) {
  const text = decodeFeed(bytes);
  const [, rootName, selfClosingMark] = ROOT_ELEMENT_PATTERN.exec(text) ?? [];
  if (rootName === undefined) {
    throw new Error('not an XML document');
  }
  if (rootName.toLowerCase() === 'html') {
    throw new PortalError('html', 'an HTML page instead of a feed');
  }
  if (!selfClosingMark && text.lastIndexOf(`</${rootName}>`) === -1) {
    throw new Error(`truncated XML: <${rootName}> is not closed`);
  }
}
