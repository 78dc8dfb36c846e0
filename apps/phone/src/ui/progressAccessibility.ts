import type { ViewProps } from 'react-native';

export function getProgressAccessibilityProps(label: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(fraction * 100),
  };
}
