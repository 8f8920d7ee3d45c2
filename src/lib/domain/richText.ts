// Edits rich text as spans. Text is never parsed for markup, so "*k2, p2*" stays as it is typed.
import type {TextSpan} from '../api/generated';

export type TextFormat = Omit<TextSpan, 'text'>;

/** UTF-16 offsets, as in a TextInput's selection. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export const PLAIN_FORMAT: TextFormat = {
  isBold: false,
  isItalic: false,
  url: null,
};

const WORD = /[^\s.,;:!?()"“”]+/g;

export const joinSpans = (spans: TextSpan[]): string =>
  spans.map(span => span.text).join('');

const isSameFormat = (first: TextFormat, second: TextFormat): boolean =>
  first.isBold === second.isBold &&
  first.isItalic === second.isItalic &&
  first.url === second.url;

/** Keeps each attribute that all of `formats` share. An absent entry counts as plain. */
const getCommonFormat = (formats: (TextFormat | undefined)[]): TextFormat => {
  const [first = PLAIN_FORMAT] = formats;
  return {
    isBold: first.isBold && formats.every(format => format?.isBold),
    isItalic: first.isItalic && formats.every(format => format?.isItalic),
    url: formats.every(format => format?.url === first.url) ? first.url : null,
  };
};

/** Returns one span per code point, so that no edit separates a surrogate pair. */
const splitCharacters = (spans: TextSpan[]): TextSpan[] =>
  spans.flatMap(span => Array.from(span.text, text => ({...span, text})));

const mergeSpans = (spans: TextSpan[]): TextSpan[] => {
  const mergedSpans: TextSpan[] = [];
  for (const span of spans) {
    const previousSpan = mergedSpans.at(-1);
    if (previousSpan && isSameFormat(previousSpan, span)) {
      previousSpan.text += span.text;
    } else if (span.text !== '') {
      mergedSpans.push({...span});
    }
  }
  return mergedSpans;
};

const locateSpans = (
  spans: TextSpan[],
): {span: TextSpan; range: TextRange}[] => {
  let end = 0;
  return spans.map(span => {
    const start = end;
    end += span.text.length;
    return {span, range: {start, end}};
  });
};

const containsRange = (outer: TextRange, inner: TextRange): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

const countCommonPrefix = (first: string[], second: string[]): number => {
  const mismatchIndex = first.findIndex(
    (character, index) => character !== second[index],
  );
  return mismatchIndex === -1 ? first.length : mismatchIndex;
};

/**
 * Applies the edit that turned the text of `spans` into `text`. A replacement, as by autocorrection
 * or Hangul composition, keeps the replaced format; an insertion is formatted only inside a format.
 */
export const replaceText = (spans: TextSpan[], text: string): TextSpan[] => {
  const characters = splitCharacters(spans);
  const oldText = characters.map(character => character.text);
  const newText = Array.from(text);
  const start = countCommonPrefix(oldText, newText);
  const suffixLength = countCommonPrefix(
    oldText.slice(start).reverse(),
    newText.slice(start).reverse(),
  );
  const end = oldText.length - suffixLength;

  const format = getCommonFormat(
    start < end
      ? characters.slice(start, end)
      : [characters[start - 1], characters[end]],
  );
  return mergeSpans([
    ...characters.slice(0, start),
    {
      text: newText.slice(start, newText.length - suffixLength).join(''),
      ...format,
    },
    ...characters.slice(end),
  ]);
};

export const getRangeFormat = (
  spans: TextSpan[],
  selection: TextRange,
): TextFormat =>
  getCommonFormat(
    locateSpans(spans)
      .filter(
        ({range}) => range.start < selection.end && selection.start < range.end,
      )
      .map(({span}) => span),
  );

export const applyFormat = (
  spans: TextSpan[],
  selection: TextRange,
  format: Partial<TextFormat>,
): TextSpan[] =>
  mergeSpans(
    locateSpans(splitCharacters(spans)).map(({span, range}) =>
      containsRange(selection, range) ? {...span, ...format} : span,
    ),
  );

export const listFormattedSpans = (spans: TextSpan[]) =>
  locateSpans(spans).filter(({span}) => !isSameFormat(span, PLAIN_FORMAT));

/** Widens a cursor to the word that it touches. Returns null if there is no text to format. */
export const expandSelection = (
  text: string,
  selection: TextRange,
): TextRange | null => {
  if (selection.start < selection.end) {
    return selection;
  }
  const wordRanges = Array.from(text.matchAll(WORD), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  return wordRanges.find(range => containsRange(range, selection)) ?? null;
};
