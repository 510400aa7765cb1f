import { useAtomValue } from 'jotai';
import type { UtcOffsets } from '../../domain/time/utc-offsets.ts';
import { clockFormatAtom } from '../../state/atoms/settings.ts';
import type { TimeFormat } from '../../text/time.ts';

export function useTimeFormat({ utcOffsets }: { utcOffsets: UtcOffsets }): TimeFormat {
  return { utcOffsets, clockFormat: useAtomValue(clockFormatAtom) };
}
