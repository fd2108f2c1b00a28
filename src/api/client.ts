import { refusalSchema, SECOND } from '@doorpost/domain';
import type { AxiosInstance, AxiosResponse } from 'axios';
import type { ApiFailure } from '../types/apiFailure';
import { NO_ANSWER, OFFLINE } from './failures';

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  data?: object;
  timeout?: number;
}

type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

export interface ApiClient {
  /** Never rejects. */
  request<Data>(request: ApiRequest): Promise<ApiResult<Data>>;
  /** What a native download needs to make the same request. */
  locate(request: ApiRequest): { url: string; headers: Record<string, string> };
}

interface ClientOptions {
  http: AxiosInstance;
  currentToken(): string | null;
  isOnline(): boolean;
  /** Hears of each failure, unless its token has been signed out since. */
  onFailure(failure: ApiFailure): void;
}

const DEFAULT_TIMEOUT = 20 * SECOND;

/** An answer in any other form is not from our server. It may be a hotel Wi-Fi's page. */
function readAnswer<Data>({
  status,
  data,
}: AxiosResponse<Data>): ApiResult<Data> {
  if (status >= 200 && status < 300) {
    const isJson = typeof data === 'object' && data !== null;
    return status === 204 || isJson ? { data } : { error: NO_ANSWER };
  }
  const refusal = refusalSchema.safeParse(data);
  return { error: refusal.success ? { ...refusal.data, status } : NO_ANSWER };
}

function headersFor(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createApiClient({
  http,
  currentToken,
  isOnline,
  onFailure,
}: ClientOptions): ApiClient {
  async function send<Data>(
    { timeout = DEFAULT_TIMEOUT, ...request }: ApiRequest,
    token: string | null,
  ): Promise<ApiResult<Data>> {
    // On iOS axios's own timeout only limits silence, not the whole call.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeout);
    try {
      return readAnswer(
        await http.request<Data>({
          ...request,
          timeout,
          signal: deadline.signal,
          headers: headersFor(token),
          validateStatus: null,
        }),
      );
    } catch {
      return { error: NO_ANSWER };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async request<Data>(request: ApiRequest) {
      if (!isOnline()) {
        return { error: OFFLINE };
      }
      const token = currentToken();
      const result = await send<Data>(request, token);
      if (result.error && token && token === currentToken()) {
        onFailure(result.error);
      }
      return result;
    },
    locate: request => ({
      url: http.getUri(request),
      headers: headersFor(currentToken()),
    }),
  };
}
