import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../browser-text-scale';
import { Icon } from '../icon.tsx';
import { Row } from '../layout/row.tsx';
import { colors, FONT_FAMILY, radius, sizes, spacing, typography } from '../tokens.ts';
import { IconButton } from './icon-button.tsx';

interface SearchFieldProps {
  label: string;
  clearLabel: string;
  value: string;
  onChange: (value: string) => void;
  testID: string;
}

export function SearchField({ label, clearLabel, value, onChange, testID }: SearchFieldProps): ReactNode {
  return (
    <Row gap="xs" style={styles.field}>
      <Icon name="search" color="soft" />
      <TextInput
        testID={testID}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.soft}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="search"
        keyboardAppearance="dark"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton name="clear" color="soft" label={clearLabel} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.raised },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    // Mobile Safari zooms the page when a focused field is smaller than 16 px.
    fontSize: typography.heading.size * BROWSER_TEXT_SCALE,
  },
});
