import { isAxiosError } from 'axios';
import { t } from 'i18next';

import type { Schemas } from './types';

export type ErrorBody = Schemas['Error'];

/** `status` is 0 when the API gave no answer; `code` is then `timeout` or `unreachable`. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: ErrorBody['fields'];

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields;
  }

  /** The server decided on the request, so repeating it unchanged cannot succeed. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && this.status !== 429;
  }
}

/** An error that the app words itself, because the API sent no error body. */
export function createLocalError(code: string, message: string, status = 0): ApiError {
  return new ApiError(status, { code, message, fields: {} });
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<ErrorBody | undefined>(error))
    return createLocalError('unexpected', t('common.errors.unexpected'));

  const { response } = error;
  if (response?.data?.code) return new ApiError(response.status, response.data);
  if (response?.status === 413)
    return createLocalError('payload_too_large', t('common.errors.tooLarge'), 413);
  if (response?.status === 500)
    return createLocalError('server_error', t('common.errors.unexpected'), 500);

  // Any other answer without the API's error body comes from a proxy or a captive portal.
  const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
  return createLocalError(code, t(`common.errors.${code}`));
}
