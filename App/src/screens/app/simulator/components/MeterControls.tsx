import { HOUR_MS } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MinorButton } from '@/components/Button';
import { Segmented } from '@/components/fields/Segmented';
import { SwitchRow } from '@/components/fields/Toggles';
import { ListSection } from '@/components/List';
import { showToast } from '@/components/overlays/Toast';
import { getWorld } from '@/services/simulator.service';

const CLOCKS = [
  { value: 'currentTime', label: 'Standard' },
  { value: 'dateTime', label: 'At 0x2A08' },
  { value: 'none', label: 'None' },
] as const;

export function MeterControls(): ReactNode {
  const meter = useStore(getWorld().panel, (devices) => devices.meter);
  const { clock, sendsOnlyWhenAsked } = useStore(meter.panel);
  return (
    <ListSection title="Meter">
      <SwitchRow
        label="Sends only when asked"
        value={sendsOnlyWhenAsked}
        onChange={(on) => meter.setHabits({ sendsOnlyWhenAsked: on })}
      />
      <View className="gap-3 px-4 py-3">
        <Segmented
          label="Its clock"
          options={CLOCKS}
          value={clock}
          onChange={(chosen) => meter.setHabits({ clock: chosen })}
        />
        <MinorButton
          label="Set its clock back 1 h"
          onPress={() => {
            meter.shiftClock(-HOUR_MS);
            showToast('The meter’s clock is set back.');
          }}
        />
        <MinorButton
          label="Test ketones"
          onPress={() => {
            meter.sendKetones(3.2);
            showToast('Ketones are 3.2 mmol/L. The app does not take that for glucose.');
          }}
        />
      </View>
    </ListSection>
  );
}
