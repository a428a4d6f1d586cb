import axios, { type AxiosResponse } from 'axios';
import { ERROR_CODES } from '@/lib/api/error-codes';
import type { Language } from '@/lib/text/language';
import { type Client, createClient } from './generated/client';
import { RequestError } from './request-error';

export type ApiClient = Client;

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiConnection {
  apiUrl: string;
  language: Language;
}

export interface Credentials {
  getToken(): Promise<string>;
  onUnauthenticated(): void;
}

/** A captive portal or a proxy can answer with any status, so only our JSON counts as an answer. */
function findResponseError({ status, data }: AxiosResponse<unknown>): RequestError | undefined {
  if (status === 204 || status === 304) return undefined;
  if (typeof data !== 'object' || data === null) return new RequestError('unreachable');
  if (status >= 200 && status < 300) return undefined;
  const code = ERROR_CODES.find((known) => 'code' in data && data.code === known);
  return new RequestError(code ?? 'unreachable');
}

/** Every failure of a call through the returned client is a `RequestError`. */
export function createApiClient(
  { apiUrl, language }: ApiConnection,
  credentials?: Credentials
): ApiClient {
  const instance = axios.create({ validateStatus: null, headers: { 'Accept-Language': language } });

  instance.interceptors.request.use(async (request) => {
    if (credentials) request.headers.setAuthorization(`Bearer ${await credentials.getToken()}`);
    // On iOS, axios's own timeout limits only the silence between packets.
    request.signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    // On Android, JavaScript timers stop in the background, where only axios's timeout fires.
    request.timeout = REQUEST_TIMEOUT_MS;
    return request;
  });

  instance.interceptors.response.use(
    (response) => {
      const error = findResponseError(response);
      if (error?.code === 'unauthenticated') credentials?.onUnauthenticated();
      if (error) throw error;
      return response;
    },
    (error: unknown) => {
      throw error instanceof RequestError ? error : new RequestError('unreachable');
    }
  );

  return createClient({ axios: instance, baseURL: apiUrl, throwOnError: true });
}
