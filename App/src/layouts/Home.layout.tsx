import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { mostUrgent, type Concern } from '@/components/concerns/concern';
import { Concerns } from '@/components/concerns/Concerns';
import { LastDoseAndCarbs } from '@/components/status/LastDoseAndCarbs';
import { StatusHero, type StatusHeroProps } from '@/components/status/StatusHero';
import { useCramped } from '@/lib/useCramped';
import { ReadinessBanner } from '@/screens/app/readiness/ReadinessBanner';
import { PartBoundary } from './Boundaries';
import { Screen } from './Screen.layout';

const SHORT_SCREEN_PT = 740;

interface HomeLayoutProps extends StatusHeroProps {
  /** Above the hero. */
  picker?: ReactNode;
  concerns: Concern[];
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Every Home: the status, then what is running or wrong, then the rest. */
export function HomeLayout(props: HomeLayoutProps): ReactNode {
  const { picker, concerns, actions, footer, children, ...hero } = props;
  const page = useRef<ScrollView>(null);
  const urgentId = mostUrgent(concerns)?.id;
  const isShort = useWindowDimensions().height < SHORT_SCREEN_PT || Boolean(picker || footer);
  // With large text or little room, the whole hero would push the urgent card out of view.
  const split = (useCramped() || isShort) && urgentId !== undefined;

  useScrollToTop(page);
  useFocusEffect(
    useCallback(() => {
      page.current?.scrollTo({ y: 0, animated: false });
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a page left scrolled would hide a new urgent card
    }, [urgentId]),
  );

  return (
    <Screen title="Home" scroll={false} footer={footer}>
      <ScrollView
        ref={page}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 p-4"
      >
        {picker}
        <PartBoundary name="Glucose">
          <StatusHero {...hero} only={split ? 'reading' : undefined} />
        </PartBoundary>
        <Concerns concerns={concerns} />
        <ReadinessBanner />
        {split && (
          <PartBoundary name="Insulin">
            <StatusHero {...hero} only="details" />
          </PartBoundary>
        )}
        {actions}
        <PartBoundary name="The last dose">
          <LastDoseAndCarbs status={hero.status} />
        </PartBoundary>
        {children}
      </ScrollView>
    </Screen>
  );
}
