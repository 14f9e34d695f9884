import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { TintedIcon } from './Icon';
import { Caption, Overline, Title } from './Text';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  note?: string;
  icon?: LucideIcon;
  tone?: Tone;
  testID?: string;
}

export function Figure({ label, value, unit, note, icon, tone, testID }: FigureProps): ReactNode {
  return (
    <View accessible testID={testID} className="items-center gap-1">
      {icon && <TintedIcon icon={icon} tone={tone} size={36} />}
      <Title role={undefined} tone={tone} className="text-center">
        {value}
        {unit && <Caption className="tracking-normal"> {unit}</Caption>}
      </Title>
      <Overline className="px-1 text-center">{label}</Overline>
      {note && (
        <Caption tone={tone ?? 'muted'} className="px-1 text-center">
          {note}
        </Caption>
      )}
    </View>
  );
}

/** Figures side by side between hairlines. With large text they stack. */
export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  const cramped = useCramped();
  return (
    <View className={cramped ? 'gap-3' : 'flex-row'}>
      {Children.toArray(children).map((figure, index) => (
        <Fragment key={index}>
          {index > 0 && <View className={cn('bg-border', cramped ? 'h-px' : 'w-px')} />}
          <View className={cramped ? undefined : 'flex-1'}>{figure}</View>
        </Fragment>
      ))}
    </View>
  );
}
