import { formatUnits, HOUR_MS } from '@companion/core';
import type { PatchFaults, SimulatedPatch } from '@companion/simulator';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MinorButton } from '@/components/Button';
import { SwitchField, SwitchRow } from '@/components/fields/Toggles';
import { Figure, FigureRow } from '@/components/Figure';
import { ListSection } from '@/components/List';
import { getWorld } from '@/services/simulator.service';

const FAULTS: { fault: keyof PatchFaults; label: string; detail: string }[] = [
  {
    fault: 'neverAcknowledges',
    label: 'Never acknowledges',
    detail: 'Ignores doses, and still reports its status.',
  },
  { fault: 'silent', label: 'Answers nothing', detail: 'Stays connected, but hears nothing.' },
  {
    fault: 'dropsReplies',
    label: 'Drops its replies',
    detail: 'Delivers the next dose without a word.',
  },
  { fault: 'ignoresCancel', label: 'Ignores Cancel', detail: 'Goes on with the bolus.' },
];

const EVENTS: { label: string; happen: (patch: SimulatedPatch) => void }[] = [
  { label: 'Leave 9 U', happen: (patch) => patch.drainTo(9) },
  { label: 'Leave 1 U', happen: (patch) => patch.drainTo(1) },
  { label: 'Empty it', happen: (patch) => patch.drainTo(0) },
  { label: 'Occlude', happen: (patch) => patch.occlude() },
  { label: 'Expire in 7 h', happen: (patch) => patch.expireIn(7 * HOUR_MS) },
  { label: 'Expire now', happen: (patch) => patch.expireIn(0) },
];

function usePatch(): SimulatedPatch {
  return useStore(getWorld().panel, (devices) => devices.patch);
}

export function FastSwitch({ className }: { className?: string }): ReactNode {
  const patch = usePatch();
  return (
    <SwitchField
      label="Fast delivery"
      detail="The simulated patch gives a bolus 20 times as fast."
      className={className}
      value={useStore(patch.panel, (panel) => panel.fast)}
      onChange={patch.setFast}
    />
  );
}

export function PatchControls(): ReactNode {
  const patch = usePatch();
  const panel = useStore(patch.panel);
  const secondPatch = useStore(getWorld().panel, (devices) => devices.secondPatch);
  return (
    <>
      <ListSection
        title={`Patch ${panel.serial}: ${panel.paired ? panel.condition : 'not paired'}`}
        footnote="The figures are the patch’s own, whatever the app believes."
      >
        <View className="p-4">
          <FigureRow>
            <Figure
              testID="ledger-bolus"
              label="Bolused"
              value={formatUnits(panel.bolusU)}
              unit="U"
            />
            <Figure testID="ledger-commands" label="Commands" value={`${panel.bolusCommands}`} />
            <Figure label="Left" value={formatUnits(panel.reservoirU)} unit="U" />
          </FigureRow>
        </View>
        <FastSwitch className="px-4 py-3" />
        <SwitchRow
          label="Second patch nearby"
          value={secondPatch}
          onChange={getWorld().setSecondPatch}
        />
      </ListSection>
      <ListSection title="Patch faults">
        {FAULTS.map(({ fault, ...words }) => (
          <SwitchRow
            key={fault}
            {...words}
            value={panel.faults[fault]}
            onChange={(on) => patch.setFaults({ [fault]: on })}
          />
        ))}
        <View className="flex-row flex-wrap gap-2 p-4">
          {EVENTS.map(({ label, happen }) => (
            <MinorButton
              key={label}
              label={label}
              className="max-w-full grow"
              disabled={!panel.paired}
              onPress={() => happen(patch)}
            />
          ))}
        </View>
      </ListSection>
    </>
  );
}
