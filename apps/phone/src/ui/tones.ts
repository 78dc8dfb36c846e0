import type { ColorName } from './tokens';

export const TONE_COLORS = {
  primary: { container: 'accent', content: 'onAccent' },
  accent: { container: 'accentContainer', content: 'accent' },
  neutral: { container: 'fill', content: 'text' },
  warning: { container: 'warningContainer', content: 'warning' },
} satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
