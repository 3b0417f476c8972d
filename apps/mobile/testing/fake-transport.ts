import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface FakeRequest<Body = unknown> {
  /** The method and path, such as "PATCH /items/abc". */
  route: string;
  body: Body;
  params: unknown;
  headers: Record<string, unknown>;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** "timeout" leaves the request unanswered until the client's timeout. */
export type FakeOutcome = FakeResponse | 'networkError' | 'timeout';

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, data: { error: { code, message: code } } };
}

function toFakeRequest(config: InternalAxiosRequestConfig<unknown>): FakeRequest {
  return {
    route: `${String(config.method).toUpperCase()} ${String(config.url)}`,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: config.params,
    headers: config.headers.toJSON(),
  };
}

/** Returns an axios adapter that answers every request from `handleRequest`. */
export function createAxiosAdapter(
  handleRequest: (request: FakeRequest) => Promise<FakeOutcome>,
): AxiosAdapter {
  return async (config) => {
    const outcome = await handleRequest(toFakeRequest(config));
    if (outcome === 'networkError') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (outcome === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    }

    const { status = 200, data, headers = {} } = outcome;
    const body = data === undefined ? '' : JSON.stringify(data);
    const response: AxiosResponse = {
      status,
      statusText: '',
      headers,
      config,
      data: typeof data === 'string' ? data : body,
    };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(
      `status=${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  };
}

/** A WebSocket whose other end is the test. */
export class FakeSocket extends EventTarget {
  readyState = 0;

  acceptConnection(): void {
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
    this.deliverMessage({ type: 'connection.ready' });
  }

  deliverMessage(message: object): void {
    if (this.readyState !== 1) return;
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
  }

  send = jest.fn();

  close(): void {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event('close'), { code: 1006 }));
  }
}
