import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SunriseIcon, SunsetIcon, TodayIcon } from './graphics/event-icons.tsx';
import { colors, type ColorName } from './tokens.ts';

// Icons are imported one by one, because the package root adds 2.6 MB to the bundle.
const ICONS = {
  alert: Bell,
  alertOff: BellOff,
  back: Undo2,
  bearing: Navigation2,
  check: Check,
  chevronDown: ChevronDown,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  city: MapPin,
  clear: X,
  cloud: Cloud,
  coverage: CalendarCheck,
  fog: CloudFog,
  frost: Snowflake,
  history: ChartColumn,
  info: Info,
  location: Navigation,
  mist: CloudFog,
  offline: CloudOff,
  rain: CloudRain,
  refresh: RefreshCw,
  search: Search,
  settings: Settings2,
  share: Share,
  skyColor: Sparkle,
  star: Star,
  sunrise: SunriseIcon,
  sunset: SunsetIcon,
  today: TodayIcon,
  wind: Wind,
};
export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text', isFilled = false }: IconProps): ReactNode {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} strokeWidth={1.7} />
    </View>
  );
}
