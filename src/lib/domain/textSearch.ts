import deburr from 'lodash/deburr';

import type {Project} from './diary';

// Hangul stays decomposed, so a syllable that is still being typed already matches.
const foldText = (text: string): string =>
  deburr(text.normalize('NFKD').toLowerCase()).replaceAll('’', "'");

/** Whether every word of `query` occurs in one of `texts`, ignoring case, accents and width. */
export const isTextMatch = (
  texts: (string | null)[],
  query: string,
): boolean => {
  const document = foldText(texts.join(' '));
  return foldText(query)
    .split(/\s+/)
    .every(word => document.includes(word));
};

/** Searches one of the user's own projects on the device, so private notes are included. */
export const isProjectMatch = (project: Project, query: string): boolean =>
  isTextMatch(
    [
      project.title,
      project.patternName,
      project.patternDesigner,
      project.notes,
      ...project.yarns.flatMap(yarn => [yarn.brand, yarn.line, yarn.colorName]),
    ],
    query,
  );
