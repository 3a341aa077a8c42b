import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { validateFeed } from './validateFeed.js';

const XML = '<?xml version="1.0"?>\r\n<Root a="1"><Items Count="0"/></Root>\r\n';

test.each([
  ['plain XML', Buffer.from(XML)],
  ['gzip', gzipSync(XML)],
  ['ZIP', Buffer.from(zipSync({ 'feed.xml': Buffer.from(XML) }))],
  ['UTF-16', Buffer.from(`\ufeff${XML}`, 'utf16le')],
  ['a root with a namespace', Buffer.from('<asx:abap xmlns:asx="http://x/y"></asx:abap>')],
  ['an empty root', Buffer.from('<Root />')],
])('accepts %s', (_, bytes) => {
  expect(() => validateFeed(bytes)).not.toThrow();
});

test.each([
  ['an empty body', '', /not an XML document/],
  ['plain text', 'File not found', /not an XML document/],
  ['an HTML page', '<!doctype html>\n<HTML lang="he"></HTML>', /HTML page/],
  ['truncated XML', XML.slice(0, -10), /<Root> is not closed/],
])('refuses %s', (_, text, message) => {
  expect(() => validateFeed(Buffer.from(text))).toThrow(message);
});
