import { computePhotoScore, computeScores } from '../scores/scores.ts';
import { HOUR_MS, type Instant } from '../time/instant.ts';
import type { ForecastSnapshot } from '../weather/forecast-snapshot.ts';
import { isStale } from '../weather/freshness.ts';
import type { ScoredEvent } from './event-forecast.ts';

const CURRENT_CONDITIONS_HORIZON_MS = 3 * HOUR_MS;

export interface PhotoScore {
  score: number;
  usesCurrentConditions: boolean;
}

export function getPhotoScore(event: ScoredEvent, snapshot: ForecastSnapshot, now: Instant): PhotoScore {
  const { currentCloudPct: cloudPct, currentVisKm: visKm } = snapshot;
  const isImminent = event.time - now < CURRENT_CONDITIONS_HORIZON_MS;
  if (isImminent && cloudPct !== null && visKm !== null && !isStale(snapshot.fetchedAt, now)) {
    return {
      score: computePhotoScore(computeScores({ ...event, cloudPct, visKm })),
      usesCurrentConditions: true,
    };
  }
  return { score: computePhotoScore(event), usesCurrentConditions: false };
}
