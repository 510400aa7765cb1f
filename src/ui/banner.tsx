import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon.tsx';
import { Row } from './layout/row.tsx';
import { Text } from './text.tsx';
import { colors, radius, spacing } from './tokens.ts';

interface BannerProps {
  icon: IconName;
  title: string;
  detail?: string;
}

export function Banner({ icon, title, detail }: BannerProps): ReactNode {
  return (
    <Row role="status" aria-live="polite" accessible style={styles.banner}>
      <Icon name={icon} size={16} />
      <View style={styles.message}>
        <Text variant="small" weight="medium">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="soft">
            {detail}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.raised,
    borderRadius: radius.inner,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
