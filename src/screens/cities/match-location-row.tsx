import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { matchLocation } from '../../state/actions/match-location.ts';
import { locationStatusAtom } from '../../state/atoms/cities.ts';
import { distUnitAtom } from '../../state/atoms/settings.ts';
import { CITIES_TEXT, formatMatchHint } from '../../text/cities.ts';
import { LOCATING, LOCATION_FAILURE_TEXT } from '../../text/location.ts';
import { Banner } from '../../ui/banner.tsx';
import { ActionRow } from '../../ui/controls/list-row.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { useApp } from '../shell/app-provider.tsx';

export function MatchLocationRow({ onMatch }: { onMatch: () => void }): ReactNode {
  const app = useApp();
  const status = useAtomValue(locationStatusAtom);
  const distUnit = useAtomValue(distUnitAtom);
  const isLocating = status === 'locating';

  async function handlePress(): Promise<void> {
    if ((await matchLocation(app)) === 'matched') onMatch();
  }

  return (
    <>
      {status !== 'idle' && !isLocating && <Banner icon="info" {...LOCATION_FAILURE_TEXT[status]} />}
      <Card isFullBleed>
        <ActionRow
          icon="location"
          title={CITIES_TEXT.matchLocation}
          detail={isLocating ? LOCATING : formatMatchHint(distUnit)}
          isBusy={isLocating}
          onPress={() => void handlePress()}
        >
          <Icon name="chevronRight" color="soft" />
        </ActionRow>
      </Card>
    </>
  );
}
