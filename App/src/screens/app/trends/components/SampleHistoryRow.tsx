import { fillSampleHistory } from '@companion/simulator';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/List';
import { clock } from '@/services/clock.service';
import { usePatient } from '@/stores/engine';

/** For the simulator panel, so that a newcomer sees Trends and History at once. */
export function SampleHistoryRow(): ReactNode {
  const { records } = usePatient();
  const [result, setResult] = useState<string>();

  async function fill(): Promise<void> {
    const outcome = await fillSampleHistory(records, clock);
    if (!outcome.ok) setResult(outcome.message);
    else if (outcome.value === 0) setResult('It is already filled.');
    else setResult(`Added ${outcome.value} records. See Trends and History.`);
  }

  return (
    <ListRow
      title="Two weeks of history"
      detail={result ?? 'Made-up readings, doses and meals. They stay in this account.'}
      trailing={
        <Button
          label="Fill"
          accessibleName="Fill two weeks of history"
          variant="secondary"
          size="small"
          onPress={fill}
        />
      }
    />
  );
}
