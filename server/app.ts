import { Hono, type HonoRequest } from 'hono';
import { MINUTE_MS } from '../src/domain/time/instant.ts';
import { getPeriodEnd, QUARTER_HOUR_MS } from '../src/domain/time/period.ts';
import { ApiError, toApiError } from './api/api-error.ts';
import {
  createCacheableResponse,
  createUncacheableResponse,
  encodeBody,
  type EncodedBody,
} from './api/http-response.ts';
import { parseForecastQuery, parseHistoryQuery, type Query, type QueryParser } from './api/query.ts';
import { createResponseCache } from './api/response-cache.ts';
import type { BackendOptions } from './options.ts';
import { createCityDemand } from './quota/city-demand.ts';
import { createProviderQueue } from './quota/provider-queue.ts';
import { createSeriesCache } from './weather/series-cache.ts';
import { createWeatherLoader } from './weather/weather-loader.ts';

export function createApp(options: BackendOptions): Hono {
  const { source, logger, now } = options;
  const demand = createCityDemand(now);
  const queue = createProviderQueue(options);
  const seriesCache = createSeriesCache(options, queue);
  const responseCache = createResponseCache(now);
  const loadWeather = createWeatherLoader(options, seriesCache, responseCache.deleteBodies);

  // Not async: the Node adapter writes a response that is returned synchronously on a faster path.
  function handleRequest(request: HonoRequest, parseQuery: QueryParser): Response | Promise<Response> {
    const query = responseCache.getQuery(request.url, () => parseQuery(request.query(), now()));
    demand.recordRequest(query.city.id);

    const cachedBody = responseCache.getBody(query);
    if (cachedBody) return createCacheableResponse(cachedBody, request, now());
    return loadBody(query).then((body) => createCacheableResponse(body, request, now()));
  }

  async function loadBody(query: Query): Promise<EncodedBody> {
    const { city } = query;
    const result = await loadWeather(city, demand.getRank(city.id));
    if (!result.ok) throw toApiError(result, now());

    // A request that waited for the same fetch may have built the body already.
    const cachedBody = responseCache.getBody(query);
    if (cachedBody) return cachedBody;

    const input = { city, weather: result.value, source, now: now() };
    // An incomplete body expires sooner, so that the missing fetch is retried.
    const expiresAt = getPeriodEnd(input.now, input.weather.isComplete ? QUARTER_HOUR_MS : MINUTE_MS);
    const body = encodeBody(query.buildBody(input), expiresAt);
    responseCache.setBody(query, body);
    return body;
  }

  function getHealth(): Response {
    const { remainingCalls, lastSuccessAt } = queue.getStatus();
    return createUncacheableResponse({
      status: 'ok',
      cache: {
        cities: seriesCache.countSeries('weather'),
        light_path_points: seriesCache.countSeries('lightPath'),
      },
      // JSON encodes Infinity as null, which means that the period has no limit.
      quota_left: remainingCalls,
      provider_last_success_at: lastSuccessAt,
    });
  }

  function handleError(error: Error): Response {
    if (error instanceof ApiError) return createErrorResponse(error);
    logger.error(error, 'Request handler threw');
    return createErrorResponse(new ApiError(500, 'internal_error', 'The backend failed unexpectedly.'));
  }

  return new Hono()
    .get('/forecast', ({ req }) => handleRequest(req, parseForecastQuery))
    .get('/history', ({ req }) => handleRequest(req, parseHistoryQuery))
    .get('/health', getHealth)
    .notFound(() => createErrorResponse(new ApiError(404, 'not_found', 'No route has this method and path.')))
    .onError(handleError);
}

function createErrorResponse({ status, code, message, headers }: ApiError): Response {
  return createUncacheableResponse({ error: { code, message } }, status, headers);
}
