import { formatReading } from '@companion/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAge } from '@/lib/time';
import { useGlucoseUnit } from '@/stores/engine';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { FigureRow } from '../Figure';
import { GlucoseDisplay, NO_VALUE } from '../GlucoseDisplay';
import { Body, Caption } from '../Text';
import {
  describeChange,
  describeReading,
  type LatestReading,
  type Target,
} from './describe-reading';
import { GlucoseLine, type RecentReading } from './GlucoseLine';

/** The page's and the card's padding, and the round button. */
const BESIDE_NUMBER_PT = 116;

/** The whole card, or one half of it: the number, or the line and figures beneath it. */
export type HeroPart = 'whole' | 'reading' | 'details';

interface GlucoseHeroProps {
  part: HeroPart;
  latest?: LatestReading;
  recent: readonly RecentReading[];
  changeMgdl?: number;
  target?: Target;
  /** Above the number: whose it is. */
  heading?: ReactNode;
  /** A round button beside the number. */
  action?: ReactNode;
  /** Three `Figure`s. */
  children: ReactNode;
}

function Reading({ latest, target, action }: GlucoseHeroProps): ReactNode {
  const unit = useGlucoseUnit();
  const { width } = useWindowDimensions();
  const { tone, trend, status } = describeReading(latest, target);
  return (
    <View>
      <View accessible testID="glucose">
        <GlucoseDisplay
          testID="glucose-value"
          value={latest ? formatReading(latest.reading.valueMgdl, unit) : NO_VALUE}
          trend={trend}
          tone={tone}
          maxSize={76}
          maxWidth={width - BESIDE_NUMBER_PT}
          className="gap-1"
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Body tone="muted" maxFontSizeMultiplier={1.5} className="web:text-[min(1rem,24px)]">
            {latest ? `${unit} · ${formatAge(latest.ageMs)}` : 'No reading yet'}
          </Body>
          {status && <Badge {...status} className="self-center" />}
        </View>
      </View>
      {action && <View className="absolute top-1 right-0">{action}</View>}
    </View>
  );
}

function Details({
  latest,
  recent,
  changeMgdl,
  target = {},
  children,
}: GlucoseHeroProps): ReactNode {
  const unit = useGlucoseUnit();
  const { old, tone } = describeReading(latest, target);
  return (
    <>
      {recent.length > 0 && (
        <View>
          <GlucoseLine readings={recent} target={target} unit={unit} tone={tone} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Caption>Last 3 hours</Caption>
            {changeMgdl !== undefined && !old && (
              <Caption testID="glucose-change" tone="default" className="font-medium">
                {describeChange(changeMgdl, unit)}
              </Caption>
            )}
          </View>
        </View>
      )}
      <View className="-mx-2 mt-1">
        <View className="mx-2 mb-3 h-px bg-border" />
        <FigureRow>{children}</FigureRow>
      </View>
    </>
  );
}

/** The first card of Home, the same for a patient and a caregiver. */
export function GlucoseHero(props: GlucoseHeroProps): ReactNode {
  const { part, heading } = props;
  return (
    <Card testID={part === 'details' ? undefined : 'hero'} className="gap-2 pt-3">
      {heading}
      {part !== 'details' && <Reading {...props} />}
      {part !== 'reading' && <Details {...props} />}
    </Card>
  );
}
