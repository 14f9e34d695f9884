import { isOld, type Status } from '@companion/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAgo } from '@/lib/time';
import { useGlucoseUnit } from '@/stores/engine';
import { Badge } from '../Badge';
import { Card } from '../Card';
import {
  describeChange,
  describeFlag,
  describeReading,
  describeReadingAge,
} from '../glucose/describe-reading';
import { GlucoseLine } from '../glucose/GlucoseLine';
import { GlucoseDisplay } from '../GlucoseDisplay';
import { InsulinFigures } from '../InsulinFigures';
import { Body, Caption, Title } from '../Text';
import { PatchRow } from './PatchRow';

/** The page's and the card's padding, and the round button. */
const BESIDE_NUMBER_PT = 116;

export interface StatusHeroProps {
  status?: Status;
  /** For a status from another phone: whose it is. Its age is shown beside that. */
  from?: { title: string; detail?: string };
  /** A round button beside the number. */
  glucoseAction?: ReactNode;
  /** Shown while there is no patch. */
  patchAction?: ReactNode;
}

function Heading({ status, from }: StatusHeroProps): ReactNode {
  if (!from) return null;
  return (
    <View className="pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Title>{from.title}</Title>
        {status && (
          <Caption testID="status-age" tone={isOld(status) ? 'warning' : 'muted'}>
            Updated {formatAgo(status.ageMs)}
            {status.ageUnsure && ' or earlier'}
          </Caption>
        )}
      </View>
      {from.detail && <Caption>{from.detail}</Caption>}
    </View>
  );
}

function Reading({ status, glucoseAction }: StatusHeroProps): ReactNode {
  const unit = useGlucoseUnit();
  const { width } = useWindowDimensions();
  const { tone, trend, badge } = describeReading(status);
  const glucose = status?.glucose;
  return (
    <View>
      <View accessible testID="glucose">
        <GlucoseDisplay
          testID="glucose-value"
          valueMgdl={glucose?.valueMgdl}
          trend={trend}
          tone={tone}
          maxSize={76}
          maxWidth={width - BESIDE_NUMBER_PT}
          className="gap-1"
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Body
            tone="muted"
            maxFontSizeMultiplier={1.5}
            className="text-[15px] web:text-[min(0.9375rem,24px)]"
          >
            {describeReadingAge(status, unit)}
          </Body>
          {badge && <Badge {...badge} className="self-center" />}
        </View>
        {glucose?.flag && <Caption tone="caution">{describeFlag(glucose)}</Caption>}
      </View>
      {glucoseAction && <View className="absolute top-1 right-0">{glucoseAction}</View>}
    </View>
  );
}

function Details({ status, patchAction }: StatusHeroProps): ReactNode {
  const unit = useGlucoseUnit();
  if (!status) {
    return (
      <Caption>
        It appears once the dosing phone is online, with the newest version of the app.
      </Caption>
    );
  }
  const changeMgdl = status.glucose?.changeMgdl;
  return (
    <>
      {Boolean(status.trace?.length) && (
        <View>
          <GlucoseLine status={status} unit={unit} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Caption>Last 3 hours</Caption>
            {changeMgdl !== undefined && (
              <Caption testID="glucose-change" tone="default" className="font-medium">
                {describeChange(changeMgdl, unit)}
              </Caption>
            )}
          </View>
        </View>
      )}
      <View className="mt-1 border-y border-border py-2.5">
        <View className="-mx-2">
          <InsulinFigures status={status} />
        </View>
      </View>
      <PatchRow status={status} action={patchAction} />
    </>
  );
}

/** The first card of every Home. `only` draws one half: the number, or all that is beneath it. */
export function StatusHero(props: StatusHeroProps & { only?: 'reading' | 'details' }): ReactNode {
  const { only } = props;
  return (
    <Card testID={only === 'details' ? undefined : 'hero'} className="gap-2 py-3">
      {only !== 'details' && <Heading {...props} />}
      {only !== 'details' && <Reading {...props} />}
      {only !== 'reading' && <Details {...props} />}
    </Card>
  );
}
