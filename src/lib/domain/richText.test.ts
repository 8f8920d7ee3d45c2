import fc from 'fast-check';

import {buildSpan} from '../../../dev/testing/exampleArticles';
import {
  applyFormat,
  expandSelection,
  getRangeFormat,
  joinSpans,
  replaceText,
} from './richText';

const buildBoldSpan = text => buildSpan(text, {isBold: true});

const SPANS = [buildSpan('Knit '), buildBoldSpan('two'), buildSpan(' rows')];

describe('replaceText', () => {
  test('text typed inside a format takes that format', () => {
    expect(replaceText(SPANS, 'Knit twenty-two rows')[1]).toEqual(
      buildBoldSpan('twenty-two'),
    );
  });

  test('text typed after a format is plain', () => {
    expect(replaceText([buildBoldSpan('Morven:')], 'Morven: Yes')).toEqual([
      buildBoldSpan('Morven:'),
      buildSpan(' Yes'),
    ]);
  });

  test('text typed before a format leaves the format on its word', () => {
    expect(replaceText(SPANS, 'Now: Knit two rows')[1]).toEqual(
      buildBoldSpan('two'),
    );
  });

  test('a Hangul syllable keeps its format while it is composed', () => {
    expect(replaceText([buildBoldSpan('뜨ㄱ')], '뜨개')).toEqual([
      buildBoldSpan('뜨개'),
    ]);
  });

  test('deleting a formatted word merges its neighbours', () => {
    expect(replaceText(SPANS, 'Knit rows')).toEqual([buildSpan('Knit rows')]);
  });

  test('deleting an emoji leaves the next emoji whole', () => {
    expect(replaceText([buildSpan('🧶'), buildBoldSpan('🧵')], '🧵')).toEqual([
      buildBoldSpan('🧵'),
    ]);
  });

  test('the spans always join to the new text', () => {
    const text = fc.string({
      unit: fc.constantFrom('k', 'p', ' ', '*', '🧶', '코'),
    });
    const span = fc
      .tuple(text, fc.record({isBold: fc.boolean()}))
      .map(fields => buildSpan(...fields));

    fc.assert(
      fc.property(fc.array(span), text, (spans, expectedText) => {
        expect(joinSpans(replaceText(spans, expectedText))).toBe(expectedText);
      }),
    );
  });
});

describe('applyFormat', () => {
  test('splits a span at the selection', () => {
    expect(
      applyFormat(
        [buildSpan('Knit two rows')],
        {start: 5, end: 8},
        {isBold: true},
      ),
    ).toEqual(SPANS);
  });

  test('keeps the other attributes of the selection', () => {
    expect(applyFormat(SPANS, {start: 0, end: 8}, {isItalic: true})[1]).toEqual(
      buildSpan('two', {isBold: true, isItalic: true}),
    );
  });

  test('counts the selection in UTF-16 units', () => {
    expect(
      applyFormat([buildSpan('🧶 wool')], {start: 3, end: 7}, {isBold: true}),
    ).toEqual([buildSpan('🧶 '), buildBoldSpan('wool')]);
  });
});

test.each([
  [{start: 5, end: 8}, true],
  [{start: 5, end: 9}, false],
])('the range %j is bold only if all of it is', (range, expectedIsBold) => {
  expect(getRangeFormat(SPANS, range).isBold).toBe(expectedIsBold);
});

test.each([
  [2, {start: 0, end: 4}],
  [8, {start: 5, end: 8}],
  [9, null],
])(
  'a cursor at %i expands to the word that it touches',
  (offset, expectedRange) => {
    expect(expandSelection('Knit two.', {start: offset, end: offset})).toEqual(
      expectedRange,
    );
  },
);
