// zod schemas that turn the text of a form field into an API value, with translated messages.
import type {TFunction} from 'i18next';
import {z} from 'zod';

import {countCharacters, parseDecimal, parseInteger} from './textInput';

interface TextLimits {
  maxLength: number;
}

export interface NumberLimits {
  minimum: number;
  maximum: number;
}

export const createTextSchema = (t: TFunction, {maxLength}: TextLimits) =>
  z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maxLength,
      t('common.validation.tooLong', {maxLength}),
    );

/** Blank text becomes null. */
export const createOptionalTextSchema = (t: TFunction, limits: TextLimits) =>
  createTextSchema(t, limits).transform(text => text || null);

/** Blank text becomes null; other text for which `parseText` returns null fails with `message`. */
export const createParsedSchema = <Value>(
  parseText: (text: string) => Value | null,
  message: string,
) =>
  z
    .string()
    .trim()
    .refine(text => text === '' || parseText(text) !== null, message)
    .transform(parseText);

export const restrictToLimits = (
  value: number | null,
  {minimum, maximum}: NumberLimits,
): number | null =>
  value !== null && value >= minimum && value <= maximum ? value : null;

export const createIntegerSchema = (t: TFunction, limits: NumberLimits) =>
  createParsedSchema(
    text => restrictToLimits(parseInteger(text), limits),
    t('common.validation.integerRange', {...limits}),
  );

export const createRequiredIntegerSchema = (
  t: TFunction,
  limits: NumberLimits,
) =>
  createIntegerSchema(t, limits).pipe(
    z.number(t('common.validation.integerRange', {...limits})),
  );

export const createDecimalSchema = (t: TFunction, limits: NumberLimits) =>
  createParsedSchema(
    text => restrictToLimits(parseDecimal(text), limits),
    t('common.validation.decimalRange', {...limits}),
  );
