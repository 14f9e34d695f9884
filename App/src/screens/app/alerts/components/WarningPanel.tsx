import { formatReading, isWithin, LIMITS, type Alert } from '@companion/core';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Figure, FigureRow } from '@/components/Figure';
import { describeFlag } from '@/components/glucose/describe-reading';
import { ARROWS, GlucoseDisplay } from '@/components/GlucoseDisplay';
import { Icon } from '@/components/Icon';
import { ActiveInsulinFigure } from '@/components/InsulinFigures';
import { Body, Caption, Headline, Overline, Title } from '@/components/Text';
import { formatAge } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { useNow } from '@/lib/useNow';
import { useGlucoseUnit } from '@/stores/engine';
import { useStatus } from '@/stores/status';
import { describeTime, inOneLine } from '../wording';

const PADDING_PT = 32;
/** A lower screen has no room for the figures beside the stop-use notice and a next step. */
const ROOMY_PT = 800;

function Facts({ alert, withGlucose }: { alert: Alert; withGlucose: boolean }): ReactNode {
  const status = useStatus(alert.alarm.userId);
  const unit = useGlucoseUnit();
  const glucose = withGlucose && status?.glucose?.isCurrent ? status.glucose : undefined;
  const hasInsulin = status?.activeU !== undefined;
  if (!glucose && !hasInsulin) return null;
  return (
    <View className="mt-2 w-full max-w-[528px] rounded-3xl bg-black/25 py-3">
      <FigureRow onColor>
        {glucose && (
          <Figure
            large
            tone="inverse"
            label="Glucose now"
            value={formatReading(glucose.valueMgdl, unit)}
            unit={isWithin(glucose.valueMgdl, LIMITS.glucoseMgdl) ? unit : undefined}
            note={inOneLine([formatAge(glucose.ageMs), describeFlag(glucose)])}
          />
        )}
        {hasInsulin && <ActiveInsulinFigure status={status} onWarning />}
      </FigureRow>
    </View>
  );
}

/** The red part of the takeover. `compact` leaves room for the stop-use notice beneath it. */
export function WarningPanel({ alert, compact }: { alert: Alert; compact: boolean }): ReactNode {
  const { title, body, patientName, ending, alarm } = alert;
  const { width, height } = useWindowDimensions();
  const cramped = useCramped();
  useNow();
  const time = describeTime(alert);
  // An old value must not fill the screen as if it were the present one (A10).
  const glucose = alert.glucose?.isCurrent ? alert.glucose : undefined;
  const trend = glucose?.trend && `${ARROWS[glucose.trend].label}.`;
  const sentences = [body.replaceAll('. ', '.\n'), trend, ending];
  return (
    <View className="grow items-center justify-center gap-1 rounded-b-4xl bg-danger px-4 pt-safe-offset-5 pb-4">
      {!glucose && !cramped && !compact && <Icon icon={OctagonAlert} tone="inverse" size={72} />}
      <Overline tone="inverse" allowFontScaling={false} className="mt-1 text-[12px] leading-[16px]">
        {inOneLine(['Warning', alarm.simulated && 'Simulated', compact && time])}
      </Overline>
      {patientName !== undefined && (
        <Title role={undefined} tone="inverse" className="text-center">
          {patientName}
        </Title>
      )}
      <Headline role="heading" tone="inverse" className="text-center">
        {title}
      </Headline>
      {glucose && (
        <GlucoseDisplay
          testID="warning-value"
          valueMgdl={glucose.valueMgdl}
          trend={glucose.trend}
          tone="inverse"
          maxSize={height * (compact ? 0.13 : cramped ? 0.18 : 0.23)}
          maxWidth={width - PADDING_PT}
        />
      )}
      <Body
        tone="inverse"
        maxFontSizeMultiplier={1.3}
        className="max-w-[528px] text-center font-medium text-lg web:text-[min(1.125rem,24px)] web:leading-[1.4]"
      >
        {sentences.filter(Boolean).join(compact ? ' ' : '\n')}
      </Body>
      {!compact && (
        <Caption tone="inverse" className="text-center">
          {time}
        </Caption>
      )}
      {!(compact && alert.nextStep && height < ROOMY_PT) && (
        <Facts alert={alert} withGlucose={!alert.glucose} />
      )}
    </View>
  );
}
