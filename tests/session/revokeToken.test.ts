import { onlineManager } from '@tanstack/react-query';

import type { ApiClient } from '../../src/api/client';
import { ApiError } from '../../src/api/errors';
import { revokeToken } from '../../src/api/revokeToken';

async function revokeThenReconnect(firstError: ApiError) {
  const post = jest.fn().mockRejectedValueOnce(firstError);
  onlineManager.setOnline(false);
  await revokeToken({ post } as unknown as ApiClient, 'token');
  onlineManager.setOnline(true);
  return post;
}

test('an offline sign-out reaches the server on reconnect', async () => {
  const error = new ApiError(0, { code: 'unreachable', message: '', fields: {} });

  expect(await revokeThenReconnect(error)).toHaveBeenCalledTimes(2);
});

test('a token that the server no longer knows is not sent again', async () => {
  const error = new ApiError(401, { code: 'not_authenticated', message: '', fields: {} });

  expect(await revokeThenReconnect(error)).toHaveBeenCalledTimes(1);
});
