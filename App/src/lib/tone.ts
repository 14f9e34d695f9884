import { createContext, use } from 'react';
import { useCSSVariable } from 'uniwind';

/** In the product's words: a caution is amber and a warning red. HeroUI calls amber "warning". */
export type Tone =
  'default' | 'muted' | 'accent' | 'good' | 'caution' | 'warning' | 'inverse' | 'onAmber';

interface ToneStyle {
  text: string;
  tint: string;
  variable: string;
}

export const TONES: Record<Tone, ToneStyle> = {
  default: { text: 'text-foreground', tint: 'bg-default', variable: '--color-foreground' },
  muted: { text: 'text-muted', tint: 'bg-default', variable: '--color-muted' },
  accent: { text: 'text-accent-ink', tint: 'bg-accent/12', variable: '--color-accent-ink' },
  good: { text: 'text-success-ink', tint: 'bg-success/15', variable: '--color-success-ink' },
  caution: { text: 'text-warning-ink', tint: 'bg-warning/15', variable: '--color-warning-ink' },
  warning: { text: 'text-danger-ink', tint: 'bg-danger/12', variable: '--color-danger-ink' },
  inverse: { text: 'text-white', tint: 'bg-black/20', variable: '--color-accent-foreground' },
  onAmber: {
    text: 'text-warning-foreground',
    tint: 'bg-black/10',
    variable: '--color-warning-foreground',
  },
};

const SURFACE = '--color-surface';
const VARIABLES = [...Object.values(TONES).map(({ variable }) => variable), SURFACE];

/** Holds `useThemeTones`, since looking a colour up for every icon slows each screen. */
export const ToneColors = createContext<readonly unknown[]>([]);

export function useThemeTones(): readonly unknown[] {
  return useCSSVariable(VARIABLES);
}

/** For what takes no class: icons, drawings and charts. */
export function useToneColor(tone: Tone | 'surface'): string {
  const variable = tone === 'surface' ? SURFACE : TONES[tone].variable;
  return String(use(ToneColors)[VARIABLES.indexOf(variable)]);
}
