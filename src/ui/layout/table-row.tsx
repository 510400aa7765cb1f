import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../tokens.ts';
import { useLayout } from './use-layout.ts';

interface TableRowProps<Column extends string> {
  label: ReactNode;
  columns: readonly Column[];
  children: (column: Column) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A label and one cell per column. The cells stack when the text is too large for columns. */
export function TableRow<Column extends string>({
  label,
  columns,
  children: renderCell,
  style,
}: TableRowProps<Column>): ReactNode {
  const { isNarrow } = useLayout();
  return (
    <View style={[styles.row, !isNarrow && styles.sideBySide, style]}>
      <View style={!isNarrow && styles.cell}>{label}</View>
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
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
