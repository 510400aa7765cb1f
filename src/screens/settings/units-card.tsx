import type { ComponentProps, ReactNode } from 'react';
import {
  CLOCK_FORMAT_LABELS,
  DISTANCE_UNIT_LABELS,
  SETTINGS_TEXT,
  TEMPERATURE_UNIT_LABELS,
} from '../../text/settings.ts';
import { ListRow } from '../../ui/controls/list-row.tsx';
import { RadioGroup } from '../../ui/controls/radio-group.tsx';
import { Card, Divider } from '../../ui/layout/card.tsx';
import { useSettings } from './use-settings.ts';

export function UnitsCard(): ReactNode {
  const [settings, applyChanges] = useSettings();
  return (
    <Card isFullBleed>
      <ChoiceRow
        label={SETTINGS_TEXT.temperature}
        options={TEMPERATURE_UNIT_LABELS}
        value={settings.tempUnit}
        onChange={(tempUnit) => applyChanges({ tempUnit })}
      />
      <Divider />
      <ChoiceRow
        label={SETTINGS_TEXT.distance}
        options={DISTANCE_UNIT_LABELS}
        value={settings.distUnit}
        onChange={(distUnit) => applyChanges({ distUnit })}
      />
      <Divider />
      <ChoiceRow
        label={SETTINGS_TEXT.clock}
        options={CLOCK_FORMAT_LABELS}
        value={settings.clockFormat}
        onChange={(clockFormat) => applyChanges({ clockFormat })}
      />
    </Card>
  );
}

function ChoiceRow<Value extends string>(props: ComponentProps<typeof RadioGroup<Value>>): ReactNode {
  return (
    <ListRow title={props.label}>
      <RadioGroup {...props} />
    </ListRow>
  );
}
