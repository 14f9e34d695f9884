import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

/** Something that is running or wrong. Home shows the most urgent as a card, and the rest as lines. */
export interface Concern {
  /** Also its test id. */
  id: string;
  tone: 'accent' | 'caution' | 'warning';
  icon: LucideIcon;
  title: string;
  /** Beneath the title: when, or how much. */
  detail?: string;
  /** Two short sentences at most. */
  message?: string;
  /** Its buttons. */
  actions?: ReactNode;
  /** Its words as a line, where the title alone says too little. */
  line?: string;
  /** It never takes the card, even when it is the only one. */
  minor?: boolean;
  /** Goes to its own screen. Otherwise its line opens a sheet with all that the card would show. */
  open?: () => void;
}

/** The concerns that apply, from a list written as `condition && concern`. */
export function applying(list: (Concern | false | undefined)[]): Concern[] {
  return list.filter((concern) => typeof concern === 'object');
}

/** The one that takes the card. */
export function mostUrgent(concerns: Concern[]): Concern | undefined {
  return concerns.find(({ minor }) => !minor);
}
