import {getUsSize} from './needleSizes';

test.each([
  [3.75, 'circular', '5'],
  [3.75, 'crochet', 'F-5'],
  [7, 'straight', null],
])('the US size of %d mm %s is %s', (sizeMm, type, expectedSize) => {
  expect(getUsSize({sizeMm, type})).toBe(expectedSize);
});
