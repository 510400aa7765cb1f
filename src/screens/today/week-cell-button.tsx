import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventKey } from '../../domain/forecast/focus.ts';
import type { WeekCell } from '../../domain/forecast/week-outlook.ts';
import { EVENT_LABELS } from '../../text/labels.ts';
import { describeWeekCell, WEEK_TEXT } from '../../text/week.ts';
import { DescribedTouchable } from '../../ui/controls/described-touchable.tsx';
import { Icon } from '../../ui/icon.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Score } from '../../ui/score/score.tsx';
import { Text } from '../../ui/text.tsx';
import { colors, radius } from '../../ui/tokens.ts';

export const WEEK_CELL_HEIGHT = 54;

interface WeekCellButtonProps {
  cell: WeekCell;
  forecast: CityForecast;
  isSelected: boolean;
  onSelect: (key: EventKey) => void;
}

export function WeekCellButton({ cell, forecast, isSelected, onSelect }: WeekCellButtonProps): ReactNode {
  const { textScale } = useLayout();
  return (
    <DescribedTouchable
      testID="outlook-event"
      description={describeWeekCell(cell, forecast)}
      disabled={!cell.isUpcoming}
      pressedColor="raised"
      onPress={() => onSelect(cell)}
      style={[
        styles.cell,
        { height: WEEK_CELL_HEIGHT * textScale },
        cell.isBest && styles.best,
        isSelected && styles.selected,
      ]}
    >
      {cell.event ? (
        <Score name={EVENT_LABELS[cell.kind]} score={cell.score} size="cell" isMuted={!cell.isUpcoming} />
      ) : (
        <Text variant="caption" color="soft" isCentered>
          {WEEK_TEXT.absentEvent}
        </Text>
      )}
      {cell.hasBestColorChance && (
        <View style={styles.colorMark}>
          <Icon name="skyColor" size={10} color="golden" isFilled />
        </View>
      )}
    </DescribedTouchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'center',
    borderRadius: radius.inner,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  best: { borderColor: colors.edge },
  selected: { backgroundColor: colors.raised },
  colorMark: { position: 'absolute', top: -6, right: 1 },
});
