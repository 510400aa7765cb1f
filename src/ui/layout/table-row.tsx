import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../tokens.ts';
import { useLayout } from './use-layout.ts';

interface TableRowProps<Column extends string> {
  label: ReactNode;
  columns: readonly Column[];
  children: (column: Column) => ReactNode;
  /** Gives the label a line of its own on a small phone, where a third of the width would break its words. */
  hasLongLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label and one cell per column. The cells stack when the text is too large for columns. */
export function TableRow<Column extends string>({
  label,
  columns,
  children: renderCell,
  hasLongLabel = false,
  style,
}: TableRowProps<Column>): ReactNode {
  const { isNarrow, isSmall } = useLayout();
  return (
    <View style={[styles.row, !isNarrow && styles.sideBySide, style]}>
      <View style={isNarrow || (isSmall && hasLongLabel) ? styles.fullWidth : styles.cell}>{label}</View>
      {columns.map((column) => (
        <View key={column} style={!isNarrow && styles.cell}>
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cell: { flex: 1 },
  fullWidth: { width: '100%' },
});
