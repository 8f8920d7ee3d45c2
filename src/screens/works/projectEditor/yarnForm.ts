import type {TFunction} from 'i18next';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {limits} from '../../../lib/api/generatedLimits';
import {COLOR_FAMILIES} from '../../../lib/domain/colorFamily';
import {type Yarn, YARN_WEIGHTS} from '../../../lib/domain/diary';
import {
  createDecimalSchema,
  createOptionalTextSchema,
  createParsedSchema,
  createTextSchema,
} from '../../../lib/domain/fieldSchemas';
import {parseColorHex} from '../../../lib/domain/textInput';

const YARN_LIMITS = limits.YarnInput;

export const createYarnSchema = (t: TFunction) =>
  z.object({
    brand: createTextSchema(t, YARN_LIMITS.brand).min(
      1,
      t('works.yarn.brandRequired'),
    ),
    line: createOptionalTextSchema(t, YARN_LIMITS.line),
    colorName: createOptionalTextSchema(t, YARN_LIMITS.colorName),
    colorHex: createParsedSchema(parseColorHex, t('works.yarn.invalidHex')),
    colorFamily: z
      .enum(COLOR_FAMILIES)
      .nullable()
      .pipe(z.enum(COLOR_FAMILIES, t('works.yarn.familyRequired'))),
    weight: z.enum(YARN_WEIGHTS),
    skeins: createDecimalSchema(t, YARN_LIMITS.skeins),
    dyeLot: createOptionalTextSchema(t, YARN_LIMITS.dyeLot),
  });

type YarnSchema = ReturnType<typeof createYarnSchema>;

export interface YarnFieldsProps {
  form: UseFormReturn<z.input<YarnSchema>, unknown, z.output<YarnSchema>>;
}

export const toYarnFormValues = (
  yarn: Yarn | undefined,
): z.input<YarnSchema> => ({
  brand: yarn?.brand ?? '',
  line: yarn?.line ?? '',
  colorName: yarn?.colorName ?? '',
  colorHex: yarn?.colorHex ?? '',
  colorFamily: yarn?.colorFamily ?? null,
  weight: yarn?.weight ?? 'worsted',
  skeins: String(yarn?.skeins ?? ''),
  dyeLot: yarn?.dyeLot ?? '',
});
