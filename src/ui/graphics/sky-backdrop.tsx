import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Band } from '../../domain/scores/band.ts';
import { colors, spacing } from '../tokens.ts';
import { Glow } from './glow.tsx';
import { ILLUSTRATION_COLORS, SKY_PALETTES } from './sky-palette.ts';

const WIDTH = 358;
const HEIGHT = 60;

interface SkyBackdropProps {
  /** The sky dims as the score falls. Null draws it without the sun. */
  band: Band | null;
  children: ReactNode;
}

/** Puts `children` on the dark upper sky, above a horizon that blends into the card. */
export function SkyBackdrop({ band, children }: SkyBackdropProps): ReactNode {
  const { upperSky, lowerSky, hill, glowOpacity } = SKY_PALETTES[band ?? 'poor'];
  return (
    <View>
      <LinearGradient colors={upperSky} locations={[0, 0.65, 1]} style={styles.upperSky}>
        {children}
      </LinearGradient>
      <LinearGradient
        aria-hidden
        colors={[upperSky[2], ...lowerSky, colors.card]}
        locations={[0, 0.5, 0.85, 0.9]}
        style={styles.horizon}
      >
        <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%" preserveAspectRatio="none">
          {band !== null && (
            <>
              <G opacity={glowOpacity}>
                <Glow color={ILLUSTRATION_COLORS.sunGlow} cx={196} cy={48} rx={90} ry={38} />
                <Glow color={ILLUSTRATION_COLORS.litCloud} cx={70} cy={13} rx={70} ry={3} />
                <Glow color={ILLUSTRATION_COLORS.litCloud} cx={118} cy={22} rx={58} ry={2} />
                <Glow color={ILLUSTRATION_COLORS.litCloud} cx={292} cy={19} rx={72} ry={3} />
              </G>
              <Circle cx={196} cy={47} r={16} fill={colors.great} opacity={0.5 + glowOpacity / 2} />
            </>
          )}
          <Path d="M0 39C50 30 100 40 160 46S260 44 300 39S345 36 358 37V60H0Z" fill={hill} />
          <Path d="M0 53C60 48 110 59 180 58S300 50 358 54V61H0Z" fill={colors.card} />
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  upperSky: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  horizon: { aspectRatio: WIDTH / HEIGHT },
});
