export interface ApiError {
  /** The HTTP status, or null if no response arrived. */
  status: number | null;
  /** The server's error code; `network` without a response; `unknown` without an error envelope. */
  code: string;
  /** Technical messages by the dotted path of each invalid field. */
  fields: Record<string, string>;
  retryAfterMs: number | null;
}

export const createApiError = (
  status: number | null,
  code: string,
): ApiError => ({
  status,
  code,
  fields: {},
  retryAfterMs: null,
});

const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' && error !== null && 'retryAfterMs' in error;

/** Narrows a caught value, or the `error` of an RTK Query result. */
export const toApiError = (error: unknown): ApiError =>
  isApiError(error) ? error : createApiError(null, 'unknown');

/** Whether the API itself answered. A proxy in front of it sends no error envelope. */
export const hasErrorEnvelope = (error: unknown): boolean => {
  const {status, code} = toApiError(error);
  return status !== null && code !== 'unknown';
};

export const isUnauthorizedError = (error: unknown): boolean =>
  hasErrorEnvelope(error) && toApiError(error).status === 401;

export const isNotFoundError = (error: unknown): boolean =>
  hasErrorEnvelope(error) && toApiError(error).status === 404;

/** Whether the same request may succeed when it is repeated. */
export const isServerUnavailableError = (error: unknown): boolean =>
  (toApiError(error).status ?? 503) >= 500;
