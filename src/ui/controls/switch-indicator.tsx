import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../tokens.ts';

/** Draws the state of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.text, backgroundColor: colors.text },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.soft },
  thumbOn: { backgroundColor: colors.page },
});
