import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CREDITS } from '../../text/credits.ts';
import { SETTINGS_TEXT } from '../../text/settings.ts';
import { DISCLAIMER } from '../../text/shell.ts';
import { Heading } from '../../ui/heading.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { CreditLink } from '../shell/credit-link.tsx';

export function About(): ReactNode {
  return (
    <View style={styles.about}>
      <Heading>{SETTINGS_TEXT.about}</Heading>
      {[DISCLAIMER, SETTINGS_TEXT.privacy, SETTINGS_TEXT.derivedData].map((paragraph) => (
        <Text key={paragraph} variant="small" color="soft">
          {paragraph}
        </Text>
      ))}
      <View>
        {CREDITS.map((credit) => (
          <CreditLink key={credit.url} {...credit} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  about: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
