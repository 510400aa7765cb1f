import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Credit } from '../../text/credits.ts';
import { Text } from '../../ui/text.tsx';
import { sizes } from '../../ui/tokens.ts';

export function CreditLink({ label, url }: Credit): ReactNode {
  return (
    <Link href={url} target="_blank" rel="noreferrer" asChild>
      <Pressable style={styles.target}>
        {({ pressed }) => (
          <Text variant="caption" color={pressed ? 'text' : 'soft'} style={styles.label}>
            {label}
          </Text>
        )}
      </Pressable>
    </Link>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
