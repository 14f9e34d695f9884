import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/lib/tone';
import { Icon } from './Icon';
import { Strong } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'muted', icon, className }: BadgeProps): ReactNode {
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-1',
        TONES[tone].tint,
        className,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Strong
        tone={tone}
        maxFontSizeMultiplier={1.5}
        className="shrink text-xs web:text-[min(0.75rem,18px)]"
      >
        {label}
      </Strong>
    </View>
  );
}

export function SimulatedMark({ className }: { className?: string }): ReactNode {
  return <Badge label="Simulated" tone="accent" icon={FlaskConical} className={className} />;
}

/** Shows nothing once the server has the record. */
export function UnsyncedMark(record: { synced: boolean; rejected?: string }): ReactNode {
  if (record.rejected) return <Badge label="On this phone only" tone="caution" icon={CloudOff} />;
  return record.synced ? null : <Badge label="Not synced" icon={CloudOff} />;
}
