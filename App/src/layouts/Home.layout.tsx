import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { mostUrgent, type Concern } from '@/components/concerns/concern';
import { Concerns } from '@/components/concerns/Concerns';
import type { HeroPart } from '@/components/glucose/GlucoseHero';
import { useCramped } from '@/lib/useCramped';
import { ReadinessBanner } from '@/screens/app/readiness/ReadinessBanner';
import { PartBoundary } from './Boundaries';
import { Screen } from './Screen.layout';

interface HomeLayoutProps {
  /** Above the hero. */
  picker?: ReactNode;
  hero: (part: HeroPart) => ReactNode;
  concerns: Concern[];
  footer?: ReactNode;
  children: ReactNode;
}

/** Both Homes: glucose, then what is running or wrong, then the rest. */
export function HomeLayout({
  picker,
  hero,
  concerns,
  footer,
  children,
}: HomeLayoutProps): ReactNode {
  const page = useRef<ScrollView>(null);
  const urgentId = mostUrgent(concerns)?.id;
  // With large text the whole hero would push the urgent card two screens down.
  const split = useCramped() && urgentId !== undefined;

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
        <PartBoundary name="Glucose">{hero(split ? 'reading' : 'whole')}</PartBoundary>
        <Concerns concerns={concerns} />
        <ReadinessBanner />
        {split && <PartBoundary name="Insulin">{hero('details')}</PartBoundary>}
        {children}
      </ScrollView>
    </Screen>
  );
}
