import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { clearCache } from '../../state/actions/clear-cache.ts';
import { SETTINGS_TEXT } from '../../text/settings.ts';
import { SCREEN_TITLES } from '../../text/shell.ts';
import { ActionRow } from '../../ui/controls/list-row.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Column, Columns } from '../../ui/layout/columns.tsx';
import { Deferred } from '../../ui/layout/deferred.tsx';
import { Screen, ScreenTitle, useContentStyle } from '../../ui/layout/screen.tsx';
import { useApp } from '../shell/app-provider.tsx';
import { useScreenShown } from '../shell/use-screen-shown.ts';
import { About } from './about.tsx';
import { AlertRulesCard } from './alert-rules-card.tsx';
import { AlertStatusCard } from './alert-status-card.tsx';
import { NotificationsCard } from './notifications-card.tsx';
import { UnitsCard } from './units-card.tsx';

export function SettingsScreen(): ReactNode {
  const app = useApp();
  const contentStyle = useContentStyle(2);
  useScreenShown('settings');

  return (
    <Screen>
      <ScrollView contentContainerStyle={contentStyle}>
        <ScreenTitle title={SCREEN_TITLES.settings} />
        <Columns>
          <Column>
            <AlertStatusCard />
            <Deferred>
              <AlertRulesCard />
              <NotificationsCard />
            </Deferred>
          </Column>
          <Column>
            <Deferred>
              <UnitsCard />
              <Card isFullBleed>
                <ActionRow
                  title={SETTINGS_TEXT.clearCache}
                  detail={SETTINGS_TEXT.clearCacheDetail}
                  onPress={() => void clearCache(app)}
                />
              </Card>
              <About />
            </Deferred>
          </Column>
        </Columns>
      </ScrollView>
    </Screen>
  );
}
