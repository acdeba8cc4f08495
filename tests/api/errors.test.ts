import { AxiosError, type AxiosResponse } from 'axios';

import { convertToApiError } from '../../src/api/errors';

test.each([
  [500, 'server_error'],
  [502, 'unreachable'],
])('status %d without an error body has the code %s', (status, expectedCode) => {
  const error = new AxiosError();
  error.response = { status, data: '' } as AxiosResponse;

  expect(convertToApiError(error).code).toBe(expectedCode);
});
