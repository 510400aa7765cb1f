import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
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
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        variantStyles[variant],
        colorStyles[color],
        weightStyles[weight ?? font.weight],
        maxScale < BROWSER_TEXT_SCALE && getSizeStyle(font, maxScale),
        style,
      ]}
    />
  );
}

function getSizeStyle(
  { size, lineHeight }: { size: number; lineHeight: number },
  maxScale: number,
): TextStyle {
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  return { fontSize: size * scale, lineHeight: lineHeight * scale };
}

/** Creates one style per token. On the web these become CSS classes, which render faster than inline styles. */
function createTokenStyles<Token>(
  tokens: Record<string, Token>,
  toStyle: (token: Token) => TextStyle,
): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, token]) => [name, toStyle(token)])),
  );
}

const variantStyles = createTokenStyles(typography, (font) => getSizeStyle(font, font.maxScale));
const colorStyles = createTokenStyles(colors, (color) => ({ color }));
const weightStyles = createTokenStyles(fontWeights, (fontWeight) => ({ fontWeight }));
const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, letterSpacing: -0.15, flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
