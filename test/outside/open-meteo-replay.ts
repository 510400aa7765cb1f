import { readFileSync } from 'node:fs';
import { startFakeOpenMeteo } from '../backend/fake-open-meteo.ts';

const RECORDINGS_URL = new URL('../../../shared/outside/open-meteo/', import.meta.url);

export const BERLIN_RECORDING = 'berlin-2025-07-27.json';
export const PARIS_RECORDING = 'paris-2026-10-12.json';

export function readRecording(fileName) {
  return JSON.parse(readFileSync(new URL(fileName, RECORDINGS_URL), 'utf8'));
}

/** Converts a recorded time, which is a Unix timestamp or a local ISO time, to a Unix timestamp. */
export function toUnixTime(time, recording) {
  return typeof time === 'number' ? time : Date.parse(`${time}Z`) / 1000 - recording.utc_offset_seconds;
}

/** Repeats the recording end to end. It spans whole days, so each value keeps its time of day. */
export function createReplayGenerator(fileName) {
  const recording = readRecording(fileName);
  const { time: times, ...columns } = recording.hourly;
  const startSeconds = toUnixTime(times[0], recording);
  return (name, time) => columns[name]?.at(((time / 1000 - startSeconds) / 3600) % times.length) ?? null;
}

/** Starts a loopback Open-Meteo that fills any requested range, at any point, from the recording. */
export function startReplayServer(fileName, now = Date.now) {
  return startFakeOpenMeteo(now, createReplayGenerator(fileName));
}
