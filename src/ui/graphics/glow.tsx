import { useId, type ReactNode } from 'react';
import { Defs, Ellipse, RadialGradient, Stop, type EllipseProps } from 'react-native-svg';

/** An SVG ellipse that fades from `color` at its centre to transparent at its edge. */
export function Glow({ color, ...ellipseProps }: EllipseProps & { color: string }): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} />
          <Stop offset={0.45} stopColor={color} stopOpacity={0.4} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse {...ellipseProps} fill={`url(#${gradientId})`} />
    </>
  );
}
