import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { requestExactAlarms } from '../../state/actions/notification-access.ts';
import { alertStatusAtom, isNightBeforeBlockedAtom, needsExactAlarmsAtom } from '../../state/atoms/alerts.ts';
import { cityForecastAtom } from '../../state/atoms/forecast.ts';
import { settingsAtom } from '../../state/atoms/stored.ts';
import { formatAlertStatus, formatCoverage } from '../../text/alert-status.ts';
import { SETTINGS_TEXT } from '../../text/settings.ts';
import { Button } from '../../ui/controls/button.tsx';
import { ListRow } from '../../ui/controls/list-row.tsx';
import { Card, Divider } from '../../ui/layout/card.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useApp } from '../shell/app-provider.tsx';

export function AlertStatusCard(): ReactNode {
  const status = useAtomValue(alertStatusAtom);
  const forecast = useAtomValue(cityForecastAtom);
  const { clockFormat, nightBeforeNoticeOn } = useAtomValue(settingsAtom);
  const isNightBeforeBlocked = useAtomValue(isNightBeforeBlockedAtom);
  const needsExactAlarms = useAtomValue(needsExactAlarmsAtom);
  if (!forecast) return null;

  const format = { utcOffsets: forecast.utcOffsets, clockFormat };
  return (
    <Card testID="alert-status" aria-live="polite" isFullBleed>
      {status.type !== 'inactive' && (
        <>
          <ListRow icon="coverage" {...formatCoverage(status.coveredUntil, format)} />
          <Divider />
        </>
      )}
      <ListRow
        icon={status.type === 'scheduled' ? 'alert' : 'alertOff'}
        {...formatAlertStatus(status, forecast.days[0].date, format)}
      />
      {nightBeforeNoticeOn && isNightBeforeBlocked && (
        <ListRow
          icon="info"
          title={SETTINGS_TEXT.nightBeforeBlocked}
          detail={SETTINGS_TEXT.nightBeforeBlockedDetail}
        />
      )}
      {needsExactAlarms && <ExactAlarmWarning />}
    </Card>
  );
}

function ExactAlarmWarning(): ReactNode {
  const app = useApp();
  return (
    <>
      <Divider />
      <ListRow icon="info" title={SETTINGS_TEXT.lateAlerts} detail={SETTINGS_TEXT.lateAlertsDetail} />
      <View style={styles.action}>
        <Button
          variant="primary"
          label={SETTINGS_TEXT.allowExactAlarms}
          onPress={() => void requestExactAlarms(app)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
