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

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<ErrorBody | undefined>(error)) {
    return new ApiError(0, {
      code: 'unexpected',
      message: t('common.errors.unexpected'),
      fields: {},
    });
  }
  const { response } = error;
  if (response?.data?.code) return new ApiError(response.status, response.data);
  if (response?.status === 413) {
    return new ApiError(413, {
      code: 'payload_too_large',
      message: t('common.errors.tooLarge'),
      fields: {},
    });
  }
  // Any other answer without the API's error body comes from a proxy or a captive portal.
  const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
  return new ApiError(0, { code, message: t(`common.errors.${code}`), fields: {} });
}
