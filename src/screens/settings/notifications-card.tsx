import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { openSystemSettings } from '../../state/actions/notification-access.ts';
import { sendTestAlert } from '../../state/actions/send-test-alert.ts';
import { areAlertsSupportedAtom } from '../../state/atoms/alerts.ts';
import { settingsAtom } from '../../state/atoms/stored.ts';
import { PERMISSION_TEXT, SETTINGS_TEXT } from '../../text/settings.ts';
import { Button } from '../../ui/controls/button.tsx';
import { ActionRow, ListRow } from '../../ui/controls/list-row.tsx';
import { Card, Divider } from '../../ui/layout/card.tsx';
import { useApp } from '../shell/app-provider.tsx';

export function NotificationsCard(): ReactNode {
  const app = useApp();
  const { notifPermission } = useAtomValue(settingsAtom);
  if (!useAtomValue(areAlertsSupportedAtom)) return null;

  return (
    <Card isFullBleed>
      <ListRow {...PERMISSION_TEXT[notifPermission]}>
        <Button
          variant="compact"
          label={SETTINGS_TEXT.systemSettings}
          onPress={() => void openSystemSettings(app)}
        />
      </ListRow>
      <Divider />
      <ActionRow
        title={SETTINGS_TEXT.testAlert}
        detail={SETTINGS_TEXT.testAlertDetail}
        onPress={() => void sendTestAlert(app)}
      />
    </Card>
  );
}
