import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { mostUrgent, type Concern } from '@/components/concerns/concern';
import { Screen } from './Screen.layout';

/** Both Homes. A page left scrolled would hide glucose and the urgent card, so it returns to the top. */
export function HomeLayout(props: { concerns: Concern[]; children: ReactNode }): ReactNode {
  const page = useRef<ScrollView>(null);
  const urgentId = mostUrgent(props.concerns)?.id;
  useScrollToTop(page);
  useFocusEffect(
    useCallback(() => {
      page.current?.scrollTo({ y: 0, animated: false });
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a new urgent thing is the trigger
    }, [urgentId]),
  );
  return (
    <Screen title="Home" scroll={false}>
      <ScrollView
        ref={page}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 p-4"
      >
        {props.children}
      </ScrollView>
    </Screen>
  );
}
