import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EVENT_KINDS } from '../../domain/sun/sun-event.ts';
import { METRIC_LABELS } from '../../text/labels.ts';
import {
  formatAlertMetricDetail,
  formatAlertSwitchLabel,
  formatNightBeforeDetail,
  SETTINGS_TEXT,
} from '../../text/settings.ts';
import { ListRow, SwitchRow } from '../../ui/controls/list-row.tsx';
import { RadioGroup } from '../../ui/controls/radio-group.tsx';
import { Card, Divider } from '../../ui/layout/card.tsx';
import { spacing } from '../../ui/tokens.ts';
import { ThresholdSlider } from './threshold-slider.tsx';
import { useSettings } from './use-settings.ts';

export function AlertRulesCard(): ReactNode {
  const [settings, applyChanges] = useSettings();
  return (
    <Card isFullBleed>
      {EVENT_KINDS.map((kind) => (
        <Fragment key={kind}>
          <SwitchRow
            icon={kind}
            title={formatAlertSwitchLabel(kind)}
            isOn={settings[`${kind}AlertOn`]}
            onChange={(isOn) => applyChanges({ [`${kind}AlertOn`]: isOn })}
          />
          <View style={styles.control}>
            <ThresholdSlider kind={kind} />
          </View>
          <Divider />
        </Fragment>
      ))}
      <SwitchRow
        title={SETTINGS_TEXT.nightBeforeNotice}
        detail={formatNightBeforeDetail(settings.clockFormat)}
        isOn={settings.nightBeforeNoticeOn}
        onChange={(nightBeforeNoticeOn) => applyChanges({ nightBeforeNoticeOn })}
      />
      <Divider />
      <ListRow title={SETTINGS_TEXT.alertMetric} detail={formatAlertMetricDetail(settings.alertMetric)} />
      <View style={[styles.control, styles.metrics]}>
        <RadioGroup
          variant="chips"
          label={SETTINGS_TEXT.alertMetric}
          options={METRIC_LABELS}
          value={settings.alertMetric}
          onChange={(alertMetric) => applyChanges({ alertMetric })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg },
  metrics: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
});
