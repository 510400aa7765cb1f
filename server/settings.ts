import * as v from 'valibot';
import { FREE_TIER_LIMITS, NO_LIMITS, type CallLimits } from './quota/call-budget.ts';
import { getCallWeight, type OpenMeteoSettings } from './sources/open-meteo.ts';

const FREE_ORIGINS = {
  forecastOrigin: 'https://api.open-meteo.com',
  airQualityOrigin: 'https://air-quality-api.open-meteo.com',
};
const CUSTOMER_ORIGINS = {
  forecastOrigin: 'https://customer-api.open-meteo.com',
  airQualityOrigin: 'https://customer-air-quality-api.open-meteo.com',
};

export interface ServerSettings {
  port: number;
  /** Undefined means every interface. */
  host: string | undefined;
  openMeteo: OpenMeteoSettings;
  /** This replica's share of the budget. */
  limits: CallLimits;
}

// No message quotes the value, because a misplaced key would end up in a log.
const OriginSchema = v.pipe(
  v.string(),
  v.check(isHttpOrigin, 'must be an http or https origin with no path, such as https://api.example.com'),
  v.transform((text) => new URL(text).origin),
);

const EnvironmentSchema = v.object({
  PORT: v.optional(createIntegerSchema(0, 65_535), '8787'),
  HOST: v.optional(v.pipe(v.string(), v.regex(/^[\w.:-]+$/, 'must be a host name or an IP address'))),
  OPEN_METEO_URL: v.optional(OriginSchema),
  OPEN_METEO_AIR_URL: v.optional(OriginSchema),
  OPEN_METEO_API_KEY: v.optional(v.pipe(v.string(), v.regex(/^[!-~]+$/, 'must be ASCII with no whitespace'))),
  PROVIDER_CALLS_PER_DAY: v.optional(createIntegerSchema(1, 1_000_000_000)),
  REPLICA_COUNT: v.optional(createIntegerSchema(1, 100), '1'),
});
type Environment = v.InferOutput<typeof EnvironmentSchema>;

/** An empty variable counts as unset. Throws an Error that names each invalid variable. */
export function parseSettings(variables: Record<string, string | undefined>): ServerSettings {
  const nonEmptyVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = v.safeParse(EnvironmentSchema, nonEmptyVariables, { abortPipeEarly: true });
  if (!result.success) {
    throw new Error(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join(' '));
  }

  const { PORT: port, HOST: host } = result.output;
  const openMeteo = resolveOpenMeteoSettings(result.output);
  return { port, host, openMeteo, limits: resolveLimits(result.output, openMeteo) };
}

function resolveOpenMeteoSettings(environment: Environment): OpenMeteoSettings {
  const apiKey = environment.OPEN_METEO_API_KEY;
  const defaults = apiKey ? CUSTOMER_ORIGINS : FREE_ORIGINS;
  const forecastOrigin = environment.OPEN_METEO_URL ?? defaults.forecastOrigin;
  const hosted = [FREE_ORIGINS, CUSTOMER_ORIGINS].find(
    (origins) => origins.forecastOrigin === forecastOrigin,
  );
  // A self-hosted Open-Meteo serves both APIs from one origin.
  const airQualityOrigin = environment.OPEN_METEO_AIR_URL ?? hosted?.airQualityOrigin ?? forecastOrigin;
  return { forecastOrigin, airQualityOrigin, apiKey };
}

function resolveLimits(environment: Environment, { forecastOrigin, apiKey }: OpenMeteoSettings): CallLimits {
  const isFreeTier = !apiKey && forecastOrigin === FREE_ORIGINS.forecastOrigin;
  const { minute, hour, day } = isFreeTier ? FREE_TIER_LIMITS : NO_LIMITS;
  const { PROVIDER_CALLS_PER_DAY: callsPerDay = day, REPLICA_COUNT: replicaCount } = environment;
  const minCallsPerDay = Math.ceil(replicaCount * getCallWeight('weather'));
  if (callsPerDay < minCallsPerDay) {
    throw new Error(
      `PROVIDER_CALLS_PER_DAY must be at least ${minCallsPerDay}: one forecast for each replica.`,
    );
  }
  return { minute: minute / replicaCount, hour: hour / replicaCount, day: callsPerDay / replicaCount };
}

function createIntegerSchema(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function isHttpOrigin(text: string): boolean {
  return /^https?:\/\/[^/?#@]+\/?$/.test(text) && URL.canParse(text);
}
