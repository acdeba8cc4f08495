import type { QueryClient } from '@tanstack/react-query';
import { AxiosError, create, isAxiosError, isCancel } from 'axios';
import i18next from 'i18next';

import type { Services } from '../services/types';
import { setServerReachable } from '../state/connectionSlice';
import { endSession } from '../state/sessionSlice';
import type { AppStore } from '../state/store';
import { convertToApiError, type ApiError } from './errors';
import type { Method, PathFor, RequestOptions, ResponseBody } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
// A 5 MB file takes more than a minute on a weak mobile signal.
const UPLOAD_TIMEOUT_MS = 120_000;

type CallOptions = {
  signal?: AbortSignal;
  /** Replaces the current session's token. */
  token?: string;
};
type UntypedOptions = CallOptions & { id?: string; query?: unknown; body?: unknown };

type Call<M extends Method> = <P extends PathFor<M>>(
  path: P,
  options?: RequestOptions<M, P> & CallOptions,
) => Promise<ResponseBody<M, P>>;

export type ApiClient = { [M in Method]: Call<M> } & {
  request: <Body>(method: Method, path: string, options?: UntypedOptions) => Promise<Body>;
  /** For transfers that bypass axios: file downloads and the event stream. */
  describeRequest: (
    path: string,
    options?: UntypedOptions,
  ) => { url: string; headers: Record<string, string> };
};

type Dependencies = { services: Services; store: AppStore; queryClient: QueryClient };

export function createApiClient({ services, store, queryClient }: Dependencies): ApiClient {
  const http = create({
    baseURL: services.apiUrl,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
  });
  const getSessionToken = () => store.getState().session.token;

  const describeRequest: ApiClient['describeRequest'] = (path, options = {}) => {
    const token = options.token ?? getSessionToken();
    const url = path.replace('{id}', encodeURIComponent(options.id ?? ''));
    return {
      url: http.getUri({ url, params: options.query }),
      headers: {
        'Accept-Language': i18next.language,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    };
  };

  function handleSessionError(error: ApiError, path: string): void {
    if (error.code === 'not_authenticated') store.dispatch(endSession('expired'));
    if (error.code === 'no_membership' && !path.startsWith('/auth/'))
      store.dispatch(endSession('no_membership'));
    if (error.code === 'permission_denied')
      void queryClient.invalidateQueries({ queryKey: ['/me'] });
  }

  async function request<Body>(
    method: Method,
    path: string,
    options: UntypedOptions = {},
  ): Promise<Body> {
    const token = options.token ?? getSessionToken();
    const { url, headers } = describeRequest(path, options);
    const isUpload = options.body instanceof FormData;
    if (isUpload) headers['Content-Type'] = 'multipart/form-data';
    const timeout = isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const deadline = Date.now() + timeout;
    try {
      const response = await http.request<Body>({
        method,
        url,
        headers,
        data: options.body,
        signal: options.signal,
        timeout,
      });
      store.dispatch(setServerReachable(true));
      return response.data;
    } catch (cause) {
      if (isCancel(cause)) throw cause;
      // React Native on Android reports an expired call timeout as a network error.
      if (isAxiosError(cause) && !cause.response && Date.now() >= deadline)
        cause.code = AxiosError.ETIMEDOUT;
      const error = convertToApiError(cause);
      if (error.code !== 'timeout')
        store.dispatch(setServerReachable(error.code !== 'unreachable'));
      // A late answer to an earlier session must not end the current one.
      if (token !== null && token === getSessionToken()) handleSessionError(error, path);
      throw error;
    }
  }

  return {
    request,
    describeRequest,
    get: (path, options) => request('get', path, options),
    post: (path, options) => request('post', path, options),
    put: (path, options) => request('put', path, options),
    patch: (path, options) => request('patch', path, options),
    delete: (path, options) => request('delete', path, options),
  };
}
