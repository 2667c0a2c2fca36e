import {
  ApiError,
  SECOND_MS,
  type Endpoint,
  type ErrorBody,
  type InputOf,
  type OutputOf,
} from '@menkou/contract';
import axios, { type AxiosRequestConfig } from 'axios';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface RequestOptions {
  /** Sent as Idempotency-Key. Reuse it when retrying the same action. */
  retryKey?: string;
  accessToken?: string;
}

export interface HttpClient {
  /** Rejects only with ApiError. */
  sendRequest<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: RequestOptions,
  ): Promise<OutputOf<E>>;
}

/** Puts each field of `input` in the path if the path names it, otherwise in the query or body. */
function buildRequest(
  { method, path }: Endpoint,
  input: object,
  options: RequestOptions,
): AxiosRequestConfig {
  const fields: Record<string, unknown> = { ...input };
  const url = path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  const headers = {
    Authorization: options.accessToken && `Bearer ${options.accessToken}`,
    'Idempotency-Key': options.retryKey,
  };
  return { method, url, headers, ...(method === 'GET' ? { params: fields } : { data: fields }) };
}

function convertError(error: unknown): ApiError {
  if (axios.isCancel(error)) {
    return new ApiError('timeout');
  }
  // A reply without our error shape comes from a proxy or captive portal, not from the server.
  const body = axios.isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? ApiError.fromBody(body) : new ApiError('offline');
}

export function createHttpClient(serverUrl: string): HttpClient {
  const instance = axios.create({ baseURL: serverUrl });
  return {
    async sendRequest(endpoint, input, options = {}) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await instance.request({
          ...buildRequest(endpoint, input, options),
          signal: controller.signal,
        });
        return response.data;
      } catch (error) {
        throw convertError(error);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
