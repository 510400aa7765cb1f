import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventKind } from '../../domain/sun/sun-event.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout/row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';

/** Marks a table cell with its event when large text has stacked the columns. */
export function EventCell({ kind, children }: { kind: EventKind; children: ReactNode }): ReactNode {
  if (!useLayout().isNarrow) return children;
  return (
    <Row>
      <Icon name={kind} color="soft" />
      <View style={styles.content}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
