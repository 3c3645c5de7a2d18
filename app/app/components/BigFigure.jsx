import { Text } from 'react-native';
import { useLargeText } from '../hooks/useLayout';

// Doubled, these sizes would run off a phone, and a figure can't wrap.
const SIZES = {
  total: { usual: 'text-total', large: 'text-xl' },
  hero: { usual: 'text-hero', large: 'text-2xl' },
};

/** The figure that matters most on a screen. */
const BigFigure = ({ size = 'total', muted = false, className = '', ...text }) => {
  const { usual, large } = SIZES[size];
  return (
    <Text
      className={`font-bold tabular-nums ${useLargeText() ? large : usual} ${muted ? 'text-muted' : 'text-ink'} ${className}`}
      {...text}
    />
  );
};

export default BigFigure;
