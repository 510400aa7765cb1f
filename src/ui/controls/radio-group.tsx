import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/row.tsx';
import { Text } from '../text.tsx';
import { colors, radius, sizes, spacing } from '../tokens.ts';
import { Touchable } from './touchable.tsx';

interface RadioGroupProps<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  /** 'segmented' joins the options in one track. 'chips' wraps them onto several lines. */
  variant?: 'segmented' | 'chips';
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'segmented',
}: RadioGroupProps<Value>): ReactNode {
  const isSegmented = variant === 'segmented';
  return (
    <Row role="radiogroup" aria-label={label} gap={isSegmented ? 'xxs' : 'sm'} wraps={!isSegmented}>
      {isSegmented && <View style={styles.track} />}
      {(Object.keys(options) as Value[]).map((option) => {
        const isChecked = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.option, isChecked && styles.checkedOption]}>
              <Text variant="small" weight="medium" color={isChecked ? 'page' : 'soft'} isCentered>
                {options[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The touch target extends this far above and below the visible option. */
const TARGET_MARGIN = 7;

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: TARGET_MARGIN,
    bottom: TARGET_MARGIN,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  target: { flexShrink: 1, paddingVertical: TARGET_MARGIN, borderRadius: radius.pill },
  option: {
    minWidth: sizes.button,
    minHeight: sizes.touchTarget - 2 * TARGET_MARGIN,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  checkedOption: { backgroundColor: colors.text },
});
