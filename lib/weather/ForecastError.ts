export type ForecastFailure = 'offline' | 'timeout' | 'rateLimited' | 'rejected' | 'server' | 'malformed';

export class ForecastError extends Error {
  override readonly name = 'ForecastError';

  constructor(
    readonly failure: ForecastFailure,
    message: string,
  ) {
    super(message);
  }
}
