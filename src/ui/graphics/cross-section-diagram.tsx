import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import type {
  CloudLayer,
  CloudPosition,
  CrossSection,
  CrossSectionCloud,
  CrossSectionRay,
} from '../../domain/sky-color/cross-section.ts';
import { CLOUD_LAYER_LABELS } from '../../text/labels.ts';
import { SplitRow } from '../layout/row.tsx';
import { Text } from '../text.tsx';
import { colors, FONT_FAMILY, radius, spacing, typography } from '../tokens.ts';
import { Glow } from './glow.tsx';
import { ILLUSTRATION_COLORS, SKY_PALETTES } from './sky-palette.ts';

const WIDTH = 326;
const HEIGHT = 140;
const OBSERVER_X = 72;
const UNITS_PER_KM = 0.5;
const GROUND_APEX = { x: 172, y: 98 };
const GROUND_CURVATURE = 0.0022;
const SUN = { x: 308, y: 128 };
/** Heights are stretched, so that the layers stay apart. */
const LAYER_HEIGHTS: Record<CloudLayer, number> = { low: 21, mid: 47, high: 76 };
const CLOUD_OUTLINE = 'M-20 6a5 5 0 0 1 0-10a9 7 0 0 1 9-2a11 9 0 0 1 20 1a9 6 0 0 1 10 3a4 4 0 0 1 1 8Z';

interface CrossSectionDiagramProps {
  crossSection: CrossSection;
  description: string;
  /** The labels at 0, 200 and 400 km. */
  axisLabels: readonly string[];
}

/** A side view of the sky, with the observer on the left and the sun on the right. */
export function CrossSectionDiagram({
  crossSection,
  description,
  axisLabels,
}: CrossSectionDiagramProps): ReactNode {
  const [zenith, twilight] = SKY_PALETTES.great.upperSky;
  return (
    <View accessible role="img" aria-label={description} style={styles.container}>
      <LinearGradient
        colors={[zenith, twilight]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.sky}
      >
        <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
          <Glow color={colors.fair} cx={SUN.x} cy={SUN.y} rx={105} ry={95} opacity={0.6} />
          <Glow color={ILLUSTRATION_COLORS.sunGlow} cx={SUN.x} cy={SUN.y} rx={30} ry={30} />
          <LayerGuide layer="high" />
          <LayerGuide layer="mid" />
          <LayerGuide layer="low" />
          {crossSection.ray && <Ray {...crossSection.ray} />}
          <Circle cx={SUN.x} cy={SUN.y} r={11} fill={colors.great} />
          <Path d={`${buildCurvePath(0, 0)}Z`} fill={colors.page} stroke={colors.edge} strokeWidth={0.7} />
          {crossSection.clouds.map((cloud) => (
            <Cloud key={`${cloud.distanceKm}:${cloud.layer}`} {...cloud} />
          ))}
          <Circle
            cx={OBSERVER_X}
            cy={getGroundY(OBSERVER_X)}
            r={5}
            fill={colors.text}
            stroke={colors.page}
            strokeWidth={2}
          />
        </Svg>
      </LinearGradient>
      <SplitRow style={styles.axis}>
        {axisLabels.map((label) => (
          <Text key={label} variant="caption" color="soft" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ))}
      </SplitRow>
    </View>
  );
}

function LayerGuide({ layer }: { layer: CloudLayer }): ReactNode {
  const startX = 46;
  const height = LAYER_HEIGHTS[layer];
  return (
    <>
      <Path
        d={buildCurvePath(startX, height)}
        fill="none"
        stroke={colors.edge}
        strokeWidth={0.7}
        strokeDasharray="2 4"
      />
      <SvgText
        x={10}
        y={getGroundY(startX) - height + 3}
        fill={colors.text}
        fontFamily={FONT_FAMILY}
        fontSize={typography.caption.size}
      >
        {CLOUD_LAYER_LABELS[layer]}
      </SvgText>
    </>
  );
}

function Ray({ targetLayer, blockedAt }: CrossSectionRay): ReactNode {
  const end = projectPosition(blockedAt ?? { distanceKm: 0, layer: targetLayer });
  return (
    <Line x1={SUN.x} y1={SUN.y} x2={end.x} y2={end.y} stroke={ILLUSTRATION_COLORS.ray} strokeWidth={1.8} />
  );
}

function Cloud({ coverPct, isLit, ...position }: CrossSectionCloud): ReactNode {
  const { x, y } = projectPosition(position);
  const scale = 0.35 + (0.65 * coverPct) / 100;
  const tiltDeg = (x - GROUND_APEX.x) / 8;
  return (
    <G transform={`translate(${x} ${y}) rotate(${tiltDeg}) scale(${scale})`}>
      {isLit && position.distanceKm === 0 && (
        <Glow color={colors.fair} cx={0} cy={0} rx={50} ry={30} opacity={0.6} />
      )}
      <Path d={CLOUD_OUTLINE} fill={isLit ? ILLUSTRATION_COLORS.litCloud : ILLUSTRATION_COLORS.shadedCloud} />
    </G>
  );
}

function getGroundY(x: number): number {
  return GROUND_APEX.y + GROUND_CURVATURE * (x - GROUND_APEX.x) ** 2;
}

function projectPosition({ distanceKm, layer }: CloudPosition): { x: number; y: number } {
  const x = OBSERVER_X + distanceKm * UNITS_PER_KM;
  return { x, y: getGroundY(x) - LAYER_HEIGHTS[layer] };
}

/** The ground's parabola, raised by `height`, as a quadratic Bézier curve from `startX` to the right edge. */
function buildCurvePath(startX: number, height: number): string {
  const controlY = GROUND_APEX.y + GROUND_CURVATURE * (startX - GROUND_APEX.x) * (WIDTH - GROUND_APEX.x);
  return `M${startX} ${getGroundY(startX) - height}Q${(startX + WIDTH) / 2} ${controlY - height} ${WIDTH} ${getGroundY(WIDTH) - height}`;
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  sky: { aspectRatio: WIDTH / HEIGHT, borderRadius: radius.inner, overflow: 'hidden' },
  axis: { paddingLeft: '18.5%', paddingRight: '5%' },
});
