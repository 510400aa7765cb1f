import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../browser-text-scale';
import { Icon } from '../icon.tsx';
import { colors, FONT_FAMILY, radius, sizes, spacing, typography } from '../tokens.ts';
import { IconButton } from './icon-button.tsx';

const MAX_TEXT_SCALE = 1.75;

interface SearchFieldProps {
  label: string;
  clearLabel: string;
  value: string;
  onChange: (value: string) => void;
  testID: string;
}

export function SearchField({ label, clearLabel, value, onChange, testID }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.searchIcon}>
        <Icon name="search" color="soft" />
      </View>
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
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton name="clear" color="soft" label={clearLabel} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchIcon: { position: 'absolute', left: spacing.lg },
  clearButton: { position: 'absolute', right: 0 },
  field: { justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.raised },
  input: {
    // Keeps the input above the icon, so that a tap anywhere on the field focuses it.
    position: 'relative',
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.touchTarget,
    borderRadius: radius.pill,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    // Mobile Safari zooms the page when a focused field is smaller than 16 px.
    fontSize: typography.heading.size * Math.min(BROWSER_TEXT_SCALE, MAX_TEXT_SCALE),
  },
});
