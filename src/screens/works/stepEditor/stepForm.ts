import type {TFunction} from 'i18next';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {limits} from '../../../lib/api/generatedLimits';
import {
  createIntegerSchema,
  createOptionalTextSchema,
} from '../../../lib/domain/fieldSchemas';

export const STEP_LIMITS = limits.StepCreateRequest;
export const MAX_PHOTO_COUNT = STEP_LIMITS.photoIds.maxItems;

export const createStepSchema = (t: TFunction) =>
  z.object({
    photoIds: z.array(z.string()),
    // Failed photos that the knitter has neither retried nor removed. They count toward the limit.
    failedPhotoIds: z.array(z.string()),
    note: createOptionalTextSchema(t, STEP_LIMITS.note),
    rowsAdded: createIntegerSchema(t, STEP_LIMITS.rowsAdded).transform(
      rowCount => rowCount || null,
    ),
    progressAfter: createIntegerSchema(t, STEP_LIMITS.progressAfter),
    date: z.string(),
  });

type StepSchema = ReturnType<typeof createStepSchema>;
export type StepFormValues = z.input<StepSchema>;
export type StepFormOutput = z.output<StepSchema>;
export type StepForm = UseFormReturn<StepFormValues, unknown, StepFormOutput>;

export const isEmptyStep = (step: StepFormOutput): boolean =>
  step.photoIds.length + step.failedPhotoIds.length === 0 &&
  step.note === null &&
  step.rowsAdded === null &&
  step.progressAfter === null;
