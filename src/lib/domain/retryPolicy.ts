import random from 'lodash/random';

import type {ApiError} from '../api/errors';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

export const MAX_UPLOAD_ATTEMPT_COUNT = 3;

const isClientError = (
  {status}: ApiError,
  retriedStatuses: number[],
): boolean =>
  status !== null &&
  status >= 400 &&
  status < 500 &&
  !retriedStatuses.includes(status);

/** Whether `error` removes a write from the queue. A 401 keeps it for the user's next session. */
export const isWriteRejection = (error: ApiError): boolean =>
  isClientError(error, [401, 408, 429]);

/** A 429 fails a photo too, so that the hourly upload limit does not hold back its step. */
export const isUploadRejection = (error: ApiError): boolean =>
  isClientError(error, [401, 408]);

/** Returns the jittered exponential delay after `failureCount` consecutive failures. */
export const getBackoffMs = (failureCount: number): number => {
  const maxDelayMs = Math.min(
    MAX_BACKOFF_MS,
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
  );
  return random(maxDelayMs / 2, maxDelayMs);
};
