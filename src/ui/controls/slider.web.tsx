import { useEffect, useRef, type ReactNode } from 'react';
import { colors, sizes } from '../tokens.ts';
import type { SliderProps } from './slider.tsx';
import './slider.web.css';

/** The web version of the slider library has no keyboard support, and takes a vertical scroll for a drag. */
export function Slider({
  label,
  value,
  draggedValue,
  maxValue,
  step,
  trackColor,
  onDrag,
  onCommit,
}: SliderProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const displayedValue = draggedValue ?? value;

  // React's onChange fires on every move. The DOM change event fires on release.
  useEffect(() => {
    const input = inputRef.current!;
    const handleChange = (): void => onCommit(input.valueAsNumber);
    input.addEventListener('change', handleChange);
    return () => input.removeEventListener('change', handleChange);
  }, [onCommit]);

  const style = {
    height: sizes.touchTarget,
    '--thumb-color': colors.text,
    '--track-fill': `linear-gradient(90deg, ${trackColor} ${(100 * displayedValue) / maxValue}%, ${colors.line} 0)`,
  };
  return (
    <input
      ref={inputRef}
      type="range"
      className="slider"
      aria-label={label}
      aria-valuenow={displayedValue}
      value={displayedValue}
      min={0}
      max={maxValue}
      step={step}
      onChange={({ target }) => onDrag(target.valueAsNumber)}
      // The browser cancels the pointer when a touch becomes a scroll, which must not change the value.
      onPointerCancel={() => onCommit(value)}
      style={style}
    />
  );
}
