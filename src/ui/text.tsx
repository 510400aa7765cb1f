import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browser-text-scale';
import {
  colors,
  FONT_FAMILY,
  fontWeights,
  typography,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from './tokens.ts';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  /** Uses tabular numerals, so that times and scores align. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isNumeric,
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const font = typography[variant];
  const maxScale = maxFontSizeMultiplier ?? font.maxScale;
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        {
          color: colors[color],
          fontSize: font.size * scale,
          lineHeight: font.lineHeight * scale,
          fontWeight: fontWeights[weight ?? font.weight],
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, letterSpacing: -0.15, flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
