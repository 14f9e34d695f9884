import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { TintedIcon } from './Icon';
import { Caption, Headline, Overline, Title } from './Text';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  note?: string;
  icon?: LucideIcon;
  tone?: Tone;
  large?: boolean;
  testID?: string;
}

export function Figure(props: FigureProps): ReactNode {
  const { label, value, unit, note, icon, tone, large, testID } = props;
  const Value = large ? Headline : Title;
  const quiet = tone === 'inverse' ? tone : 'muted';
  return (
    <View accessible testID={testID} className="items-center gap-0.5">
      {icon && <TintedIcon icon={icon} tone={tone} size={36} />}
      <Value role={undefined} tone={tone} className="text-center">
        {value}
        {unit && (
          <Caption tone={quiet} className="tracking-normal">
            {' '}
            {unit}
          </Caption>
        )}
      </Value>
      <Overline tone={quiet} className="text-center">
        {label}
      </Overline>
      {note && (
        <Caption tone={tone ?? quiet} className="px-1 text-center text-xs">
          {note}
        </Caption>
      )}
    </View>
  );
}

/** Figures side by side between hairlines. With large text they stack. */
export function FigureRow(props: { children: ReactNode; onColor?: boolean }): ReactNode {
  const cramped = useCramped();
  const hairline = cn(props.onColor ? 'bg-white/30' : 'bg-border', cramped ? 'h-px' : 'w-px');
  return (
    <View className={cramped ? 'gap-3' : 'flex-row'}>
      {Children.toArray(props.children).map((figure, index) => (
        <Fragment key={index}>
          {index > 0 && <View className={hairline} />}
          <View className={cramped ? undefined : 'flex-1'}>{figure}</View>
        </Fragment>
      ))}
    </View>
  );
}
