import { explainsResult, NOTICE_LEVELS, type Proposal } from '@companion/core';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Body, Caption } from '@/components/Text';
import { TONES, type Tone } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';

const EXPLANATION_TONES: Record<string, Tone> = { overMaximum: 'caution', noCorrection: 'muted' };

/** One card for all of them, led by the first sentence of the most serious. */
export function Warnings({ notices }: Pick<Proposal, 'notices'>): ReactNode {
  const cramped = useCramped();
  const warnings = notices.filter((notice) => !explainsResult(notice));
  const [first] = warnings;
  if (!first) return null;
  const tone = NOTICE_LEVELS[first.kind] === 'warning' ? 'warning' : 'caution';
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

export function Explanations({ notices }: Pick<Proposal, 'notices'>): ReactNode {
  return notices.filter(explainsResult).map(({ kind, message }) => (
    <Caption
      key={kind}
      role="status"
      testID={`notice-${kind}`}
      tone={EXPLANATION_TONES[kind] ?? 'default'}
      className="text-center"
    >
      {message}
    </Caption>
  ));
}
