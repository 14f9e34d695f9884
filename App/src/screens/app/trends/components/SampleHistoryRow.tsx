import { fillSampleHistory } from '@companion/simulator';
import { useState, type ReactNode } from 'react';
import { MinorButton } from '@/components/Button';
import { ListRow } from '@/components/List';
import { clock } from '@/services/clock.service';
import { usePatient } from '@/stores/engine';

/** For the simulator panel, so that a newcomer sees Trends and History at once. */
export function SampleHistoryRow(): ReactNode {
  const { records, pairing } = usePatient();
  const [result, setResult] = useState<string>();

  async function fill(): Promise<void> {
    const allowed = pairing.checkSimulatorAllowed();
    const outcome = allowed.ok ? await fillSampleHistory(records, clock) : allowed;
    if (!outcome.ok) setResult(outcome.message);
    else if (outcome.value === 0) setResult('The two weeks are already there.');
    else setResult(`Added ${outcome.value} records. See Trends and History.`);
  }

  return (
    <ListRow
      title="Two weeks of history"
      detail={result ?? 'Made-up readings, doses and meals. They stay in this account.'}
      trailing={
        <MinorButton label="Fill" accessibleName="Fill two weeks of history" onPress={fill} />
      }
    />
  );
}
