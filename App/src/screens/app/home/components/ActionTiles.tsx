import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Percent from 'lucide-react-native/icons/percent';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TintedIcon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Strong } from '@/components/Text';
import { useCramped } from '@/lib/useCramped';
import { openLogSheet } from '@/stores/log-sheet';

interface TileProps {
  label: string;
  icon: LucideIcon;
  main?: boolean;
  onPress: () => void;
}

function Tile({ label, icon, main, onPress }: TileProps): ReactNode {
  const cramped = useCramped();
  return (
    <Tappable
      aria-label={label}
      className={cn(
        'items-center gap-1.5 rounded-3xl py-3',
        cramped ? 'flex-row gap-3 px-4' : 'flex-1 px-1',
        main ? 'bg-accent' : 'bg-surface shadow-surface',
      )}
      onPress={onPress}
    >
      <TintedIcon icon={icon} tone={main ? 'inverse' : 'accent'} size={40} />
      <Strong
        tone={main ? 'inverse' : 'default'}
        className="shrink text-center font-semibold text-sm"
      >
        {label}
      </Strong>
    </Tappable>
  );
}

/** `calm` is false while a card above holds the next step, which Bolus must not outshine. */
export function ActionTiles({ calm }: { calm: boolean }): ReactNode {
  const navigation = useNavigation();
  const cramped = useCramped();
  return (
    <View className={cn('gap-3', !cramped && 'flex-row')}>
      <Tile label="Bolus" icon={Syringe} main={calm} onPress={() => navigation.navigate('Bolus')} />
      <Tile label="Temp Basal" icon={Percent} onPress={() => navigation.navigate('TempBasal')} />
      <Tile label="Log" icon={Utensils} onPress={openLogSheet} />
    </View>
  );
}
