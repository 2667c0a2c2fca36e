import {
  ApiError,
  fileSchema,
  SECOND_MS,
  type Endpoint,
  type ErrorBody,
  type ErrorCode,
  type FileReply,
  type InputOf,
  type OutputOf,
} from '@menkou/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { PickedFile } from '../domain/files';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface RequestOptions {
  /** Sent as Idempotency-Key. Reuse it when retrying the same action. */
  retryKey?: string;
  accessToken?: string;
  file?: PickedFile;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface HttpClient {
  /** Rejects only with ApiError. */
  sendRequest<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: RequestOptions,
  ): Promise<OutputOf<E>>;
}

function buildFormData(fields: object, file: PickedFile): object {
  // Typed loosely, because the browser's and React Native's FormData take different file parts.
  const formData: { append(name: string, value: unknown): void } = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, String(value));
    }
  }
  formData.append('file', file.formPart);
  return formData;
}

/** Puts each field of `input` in the path if the path names it, otherwise in the query or body. */
function buildRequest(
  { method, path, output }: Endpoint,
  input: object,
  { accessToken, retryKey, file }: RequestOptions,
): AxiosRequestConfig {
  const fields: Record<string, unknown> = { ...input };
  const url = path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  return {
    method,
    url,
    headers: {
      Authorization: accessToken && `Bearer ${accessToken}`,
      'Idempotency-Key': retryKey,
      'Content-Type': file ? 'multipart/form-data' : 'application/json',
    },
    responseType: output === fileSchema ? 'arraybuffer' : 'json',
    ...(method === 'GET'
      ? { params: fields }
      : { data: file ? buildFormData(fields, file) : fields }),
  };
}

function readFileReply({ headers, data }: AxiosResponse<ArrayBuffer>): FileReply {
  return {
    name: /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1] ?? 'file',
    mediaType: String(headers['content-type']).replace(/;.*/, ''),
    bytes: new Uint8Array(data),
  };
}

/** For file requests, whose error bodies arrive as bytes. */
const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'signInRequired',
  403: 'forbidden',
  404: 'notFound',
};

function convertError(error: unknown, { output }: Endpoint): ApiError {
  if (axios.isCancel(error)) {
    return new ApiError('timeout');
  }
  const response = axios.isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
  if (response?.data?.code) {
    return ApiError.fromBody(response.data);
  }
  // Any other reply without our error shape comes from a proxy or a captive portal.
  return new ApiError(
    (output === fileSchema && ERROR_CODES_BY_STATUS[response?.status ?? 0]) || 'offline',
  );
}

/** Aborts after REQUEST_TIMEOUT_MS without progress, so a slow transfer is not cut off. */
function createIdleTimeout() {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;

  function restart(): void {
    clearTimeout(timer);
    timer = isCancelled ? undefined : setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  function cancel(): void {
    isCancelled = true;
    clearTimeout(timer);
  }

  restart();
  return { signal: controller.signal, restart, cancel };
}

export function createHttpClient(serverUrl: string): HttpClient {
  const instance = axios.create({ baseURL: serverUrl });
  return {
    async sendRequest(endpoint, input, options = {}) {
      if (options.file && options.file.sizeBytes > (endpoint.maxUploadBytes ?? 0)) {
        throw new ApiError('fileTooLarge');
      }
      const timeout = createIdleTimeout();
      try {
        const response = await instance.request({
          ...buildRequest(endpoint, input, options),
          signal: timeout.signal,
          onDownloadProgress: timeout.restart,
          onUploadProgress({ progress = 0 }) {
            timeout.restart();
            options.onProgress?.(progress);
          },
        });
        return endpoint.output === fileSchema ? readFileReply(response) : response.data;
      } catch (error) {
        throw convertError(error, endpoint);
      } finally {
        timeout.cancel();
      }
    },
  };
}
