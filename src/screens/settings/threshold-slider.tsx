import type { ReactNode } from 'react';
import { getThresholdKey, THRESHOLD_STEP } from '../../domain/settings.ts';
import { classifyScore } from '../../domain/sky-color/outlook.ts';
import type { EventKind } from '../../domain/sun/sun-event.ts';
import { formatThresholdLabel, SETTINGS_TEXT, SKY_COLOR_BAND_LABELS } from '../../text/settings.ts';
import { ScoreSlider } from '../../ui/controls/score-slider.tsx';
import { Row } from '../../ui/layout/row.tsx';
import { getScoreColor, Score } from '../../ui/score/score.tsx';
import { Text } from '../../ui/text.tsx';
import { useSettings } from './use-settings.ts';

export function ThresholdSlider({ kind }: { kind: EventKind }): ReactNode {
  const [settings, applyChanges] = useSettings();
  const thresholdKey = getThresholdKey(kind, settings.alertMetric);
  const isSkyColor = settings.alertMetric === 'skyColor';
  const label = formatThresholdLabel(kind);

  return (
    <ScoreSlider
      key={thresholdKey}
      label={label}
      value={settings[thresholdKey]}
      step={THRESHOLD_STEP}
      onChange={(threshold) => applyChanges({ [thresholdKey]: threshold })}
      getTrackColor={isSkyColor ? () => 'golden' : getScoreColor}
      renderReadout={(threshold) => (
        <Row align="baseline" gap="xs">
          <Text variant="small" color="soft">
            {SETTINGS_TEXT.thresholdPrefix}
          </Text>
          {isSkyColor ? <SkyColorReadout score={threshold} /> : <Score name={label} score={threshold} />}
        </Row>
      )}
    />
  );
}

/** Sky colour has its own bands, so its score is labelled with the verdict. */
function SkyColorReadout({ score }: { score: number }): ReactNode {
  return (
    <>
      <Text variant="heading" color="golden" isNumeric>
        {score}
      </Text>
      <Text variant="small" weight="medium" color="golden">
        {SKY_COLOR_BAND_LABELS[classifyScore(score)]}
      </Text>
    </>
  );
}
