import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../icon.tsx';
import { useLayout } from '../layout/use-layout.ts';
import { Text } from '../text.tsx';
import { sizes, spacing } from '../tokens.ts';
import { SwitchIndicator } from './switch-indicator.tsx';
import { Touchable } from './touchable.tsx';

const MIN_LABEL_WIDTH = 100;

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** Its control moves below the text when large text leaves no room. */
export function ListRow(props: ListRowProps): ReactNode {
  const { textScale } = useLayout();
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <RowContent {...props} minLabelWidth={props.children ? MIN_LABEL_WIDTH * textScale : 0} />
    </View>
  );
}

interface ActionRowProps extends ListRowProps {
  onPress: () => void;
  isBusy?: boolean;
}

export function ActionRow({ onPress, isBusy = false, ...props }: ActionRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={isBusy} aria-busy={isBusy} style={styles.row}>
      <RowContent {...props} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...props}>
        <SwitchIndicator isOn={isOn} />
      </RowContent>
    </Touchable>
  );
}

function RowContent({
  title,
  detail,
  icon,
  children,
  minLabelWidth = 0,
}: ListRowProps & { minLabelWidth?: number }): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} />}
      <View style={[styles.label, { flexBasis: minLabelWidth }]}>
        <Text weight="medium">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" color="soft">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
