/* eslint-disable no-script-url */
import {parseHttpsUrl} from './httpsUrls';

test.each([
  ['https://example.com/a?b=1#c', 'https://example.com/a?b=1#c'],
  [' example.com/yoke ', 'https://example.com/yoke'],
  ['Https://www.example.com', 'https://www.example.com'],
  ['example.com:8443', 'https://example.com:8443'],
  ['example.com/도안', 'https://example.com/도안'],
])('parses "%s" to %s', (text, expectedUrl) => {
  expect(parseHttpsUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  'tideline',
  'https://',
  'http://example.com',
  'javascript:window.alert(1)',
  'data:text/html,a.b',
  'wren@example.com',
  'https://example.com@example.org',
  'example.com/harbour yoke',
])('refuses "%s"', text => {
  expect(parseHttpsUrl(text)).toBeNull();
});
