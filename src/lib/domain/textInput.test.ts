import {
  countCharacters,
  extractDigits,
  parseColorHex,
  parseDecimal,
  parseInteger,
  parseMillimeters,
} from './textInput';

test.each(['1200', ' 1200 ', '01200', '1,200', '1.200', '1 200', '１２００'])(
  'parseInteger reads %j as 1200',
  text => {
    expect(parseInteger(text)).toBe(1200);
  },
);

test.each(['', '1,5', '12.5', '0,200', '-3', '1e3', '0x10', 'twelve'])(
  'parseInteger rejects %j',
  text => {
    expect(parseInteger(text)).toBeNull();
  },
);

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['2.', 2],
  ['３．７５', 3.75],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', '1,250', '1.2.3', '-1', 'Infinity', '1½'])(
  'parseDecimal rejects %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each(['3,75', '3.75mm', '3.75 MM ', '3.75㎜'])(
  'parseMillimeters reads %j as 3.75',
  text => {
    expect(parseMillimeters(text)).toBe(3.75);
  },
);

test.each([
  ['2e5eaa', '#2E5EAA'],
  [' #2E5EAA ', '#2E5EAA'],
  ['＃２ｅ５ｅａａ', '#2E5EAA'],
  ['#25a', '#2255AA'],
])('parseColorHex reads %j as %s', (text, expected) => {
  expect(parseColorHex(text)).toBe(expected);
});

test.each(['', '#', 'blue', '#2E5EA', '#2E5EAAFF', '#2E5EAG'])(
  'parseColorHex rejects %j',
  text => {
    expect(parseColorHex(text)).toBeNull();
  },
);

test.each([
  ['an emoji', '🧶'],
  ['a letter with a combining accent', 'e\u0301'],
  ['a decomposed Hangul syllable', '실'.normalize('NFD')],
])('countCharacters counts %s once', (_name, text) => {
  expect(countCharacters(text)).toBe(1);
});

test('extractDigits keeps the leading zeros of a pasted code', () => {
  expect(extractDigits('004 217')).toBe('004217');
});
