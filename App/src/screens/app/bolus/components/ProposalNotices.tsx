import type { BolusNotice, BolusNoticeKind } from '@companion/core';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Body, Caption } from '@/components/Text';
import { TONES } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';

/** A warning or a caution is about the patient, and leads the screen. The rest explain the dose. */
const LEVELS = {
  lowGlucose: 'warning',
  fallingFast: 'warning',
  unconfirmedInsulin: 'warning',
  historyIncomplete: 'caution',
  doseAgeUnsure: 'caution',
  readingsDisagree: 'caution',
  readingNotUsed: 'caution',
  typedGlucoseCleared: 'caution',
  mealHadBolus: 'caution',
  overMaximum: 'explanation',
  offsetByActiveInsulin: 'explanation',
  noCorrection: 'explanation',
} as const satisfies Record<BolusNoticeKind, string>;

interface NoticesProps {
  notices: BolusNotice[];
}

/** One card for all of them, led by the first sentence of the most serious. */
export function Warnings({ notices }: NoticesProps): ReactNode {
  const cramped = useCramped();
  const warnings = notices.filter(({ kind }) => LEVELS[kind] !== 'explanation');
  const [first] = warnings;
  if (!first) return null;
  const tone = LEVELS[first.kind] === 'warning' ? 'warning' : 'caution';
  return (
    <View role="alert" className="overflow-hidden rounded-3xl bg-surface">
      <View className={`flex-row gap-3 px-4 py-3 ${TONES[tone].tint}`}>
        {!cramped && (
          <View className="pt-0.5">
            <Icon icon={tone === 'warning' ? OctagonAlert : TriangleAlert} tone={tone} />
          </View>
        )}
        <View className="flex-1 gap-1.5">
          {warnings.map(({ kind, message }, index) => {
            const [fact, ...rest] = index === 0 ? message.split(/(?<=\.) /) : [undefined, message];
            return (
              <View key={kind} testID={`notice-${kind}`}>
                {fact && <Body className="font-semibold text-lg leading-snug">{fact} </Body>}
                {rest.length > 0 && <Caption tone="default">{rest.join(' ')}</Caption>}
              </View>
            );
          })}
        </View>
      </View>
    </View>
  );
}

export function Explanations({ notices }: NoticesProps): ReactNode {
  return notices
    .filter(({ kind }) => LEVELS[kind] === 'explanation')
    .map(({ kind, message }) => (
      <Caption
        key={kind}
        role="status"
        testID={`notice-${kind}`}
        tone={kind === 'overMaximum' ? 'caution' : kind === 'noCorrection' ? 'muted' : 'default'}
        className="text-center"
      >
        {message}
      </Caption>
    ));
}
