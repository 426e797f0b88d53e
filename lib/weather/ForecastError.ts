/** 'offline' is reported by the device before any request; 'network' is a request that got no response. */
export type ForecastFailure =
  'offline' | 'network' | 'timeout' | 'rateLimited' | 'rejected' | 'server' | 'malformed';

export class ForecastError extends Error {
  override readonly name = 'ForecastError';

  constructor(
    readonly failure: ForecastFailure,
    message: string,
  ) {
    super(message);
  }
}

export function getForecastFailure(error: unknown): ForecastFailure {
  return error instanceof ForecastError ? error.failure : 'network';
}
