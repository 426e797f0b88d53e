import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { createSampleResponse } from '@/dev/sampleForecast';
import { fetchForecast } from '@/lib/weather/fetchForecast';

const POSITION = { latitude: 35.443712, longitude: 139.638031 };
const SAMPLE_RESPONSE = createSampleResponse(Date.UTC(2027, 0, 3, 1, 5));

/** Starts a mock of Open-Meteo on loopback for the running test. */
async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const { port } = server.address() as AddressInfo;
  return axios.create({ baseURL: `http://127.0.0.1:${port}`, proxy: false });
}

function startReplyingServer(status: number, body: unknown) {
  return startServer((_request, response) => {
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

async function captureRequest() {
  let captured: { request: IncomingMessage; body: string } | undefined;
  const httpClient = await startServer(async (request, response) => {
    captured = { request, body: await text(request) };
    response.end(JSON.stringify(SAMPLE_RESPONSE));
  });
  const positionWithExtras = { ...POSITION, altitude: 12, name: 'Club court' };
  await fetchForecast(httpClient, positionWithExtras);
  if (!captured) throw new Error('the server received no request');
  return captured;
}

test('the query holds only fixed parameters and coordinates rounded to 2 decimals', async () => {
  const { request } = await captureRequest();
  const url = new URL(request.url ?? '', 'http://127.0.0.1');

  expect(`${request.method} ${url.pathname}`).toBe('GET /v1/forecast');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    latitude: '35.44',
    longitude: '139.64',
    minutely_15: 'precipitation',
    past_minutely_15: '2',
    forecast_minutely_15: '12',
    daily: 'temperature_2m_max,temperature_2m_min,precipitation_probability_max,weather_code',
    forecast_days: '7',
    timezone: 'auto',
    timeformat: 'unixtime',
  });
});

test('the request has no body and only standard headers', async () => {
  const { request, body } = await captureRequest();

  expect(body).toBe('');
  expect(Object.keys(request.headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'connection',
    'host',
    'user-agent',
  ]);
});

test('a forecast keeps the requested coordinates, not those of the grid cell', async () => {
  const httpClient = await startReplyingServer(200, {
    ...SAMPLE_RESPONSE,
    latitude: 35.45,
    longitude: 139.625,
  });

  const forecast = await fetchForecast(httpClient, POSITION);

  expect(forecast.coordinates).toEqual({ latitude: 35.44, longitude: 139.64 });
});

test.each([
  [400, 'rejected'],
  [404, 'rejected'],
  [429, 'rateLimited'],
  [500, 'server'],
  [503, 'server'],
  [204, 'server'],
])('status %i fails as %s', async (status, failure) => {
  const httpClient = await startReplyingServer(status, { error: true, reason: 'Refused' });

  await expect(fetchForecast(httpClient, POSITION)).rejects.toMatchObject({ failure });
});

test.each([
  ['an HTML page', '<html>Sign in to the club Wi-Fi</html>'],
  ['empty', ''],
  ['truncated', JSON.stringify(SAMPLE_RESPONSE).slice(0, 200)],
  ['missing daily', { ...SAMPLE_RESPONSE, daily: undefined }],
  [
    'timed in ISO strings',
    { ...SAMPLE_RESPONSE, minutely_15: { time: ['2027-01-03T10:00'], precipitation: [0] } },
  ],
  ['timed beyond any date', { ...SAMPLE_RESPONSE, daily: { ...SAMPLE_RESPONSE.daily, time: [1e15] } }],
])('a body that is %s fails as malformed', async (_description, body) => {
  const httpClient = await startReplyingServer(200, body);

  await expect(fetchForecast(httpClient, POSITION)).rejects.toMatchObject({ failure: 'malformed' });
});

test('a dropped connection fails as network', async () => {
  const httpClient = await startServer((request) => request.socket.destroy());

  await expect(fetchForecast(httpClient, POSITION)).rejects.toMatchObject({ failure: 'network' });
});

test('a server that never answers fails with the 8 s timeout', async () => {
  const httpClient = await startServer(() => {});

  await expect(fetchForecast(httpClient, POSITION)).rejects.toMatchObject({
    failure: 'timeout',
    message: 'timeout of 8000ms exceeded',
  });
});
