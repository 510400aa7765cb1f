import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../tokens.ts';
import { Glow } from './glow.tsx';
import { ILLUSTRATION_COLORS, SKY_PALETTES } from './sky-palette.ts';

const STARS = [
  [48, 96],
  [204, 78],
  [296, 122],
  [122, 148],
  [250, 176],
  [346, 186],
  [72, 204],
] as const;

/** Fills the free height of its parent, and is cropped from the top. */
export function WelcomeIllustration(): ReactNode {
  const skyId = useId();
  const groundId = useId();
  const { upperSky, lowerSky, hill } = SKY_PALETTES.great;
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        viewBox="0 0 390 490"
        preserveAspectRatio="xMidYMax slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} />
            <Stop offset={0.28} stopColor={upperSky[0]} />
            <Stop offset={0.56} stopColor={upperSky[1]} />
            <Stop offset={0.72} stopColor={upperSky[2]} />
            <Stop offset={0.87} stopColor={lowerSky[0]} />
            <Stop offset={1} stopColor={lowerSky[1]} />
          </LinearGradient>
          <LinearGradient id={groundId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0.6} />
            <Stop offset={0.9} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={420} fill={`url(#${skyId})`} />
        {STARS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={0.8} fill={colors.soft} />
        ))}
        <Glow color={ILLUSTRATION_COLORS.sunGlow} cx={195} cy={400} rx={150} ry={90} />
        <G opacity={0.7}>
          <Glow color={ILLUSTRATION_COLORS.litCloud} cx={80} cy={280} rx={120} ry={7} opacity={0.6} />
          <Glow color={ILLUSTRATION_COLORS.litCloud} cx={140} cy={292} rx={95} ry={4} opacity={0.6} />
          <Glow color={ILLUSTRATION_COLORS.litCloud} cx={315} cy={312} rx={125} ry={7} />
          <Glow color={ILLUSTRATION_COLORS.litCloud} cx={255} cy={324} rx={85} ry={4} />
          <Glow color={ILLUSTRATION_COLORS.litCloud} cx={55} cy={346} rx={105} ry={5} />
        </G>
        <Circle cx={195} cy={402} r={34} fill={colors.great} />
        <Path d="M0 384C50 362 95 392 150 403S260 394 310 384S370 379 390 381V460H0Z" fill={hill} />
        <Path
          d="M0 414C50 388 100 408 160 421S280 416 330 408S375 405 390 406V484H0Z"
          fill={ILLUSTRATION_COLORS.nearHill}
        />
        <Path d="M0 440C60 424 120 444 200 444S330 432 390 444V491H0Z" fill={`url(#${groundId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 200, overflow: 'hidden' },
});
