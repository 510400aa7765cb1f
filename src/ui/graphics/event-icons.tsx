import type { LucideProps } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

// Lucide's sunrise and sunset cannot be told apart at small sizes, so these have a larger arrow.
const SUN_ON_HORIZON = 'M3 20.5h18M7.5 20.5a4.5 4.5 0 0 1 9 0';

export function SunriseIcon(props: LucideProps): ReactNode {
  return <EventIcon {...props} markPath="M12 12V3.5M8 7.5l4-4 4 4" />;
}

export function SunsetIcon(props: LucideProps): ReactNode {
  return <EventIcon {...props} markPath="M12 3.5V12M8 8l4 4 4-4" />;
}

export function TodayIcon(props: LucideProps): ReactNode {
  return <EventIcon {...props} markPath="M12 8v3.5M4 12l2.5 2.5M20 12l-2.5 2.5" />;
}

function EventIcon({ size, color, strokeWidth, markPath }: LucideProps & { markPath: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={SUN_ON_HORIZON + markPath}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
