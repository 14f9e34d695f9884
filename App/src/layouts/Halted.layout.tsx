import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

interface HaltedProps {
  title: string;
  message: string;
  onRetry: () => unknown;
  children?: ReactNode;
}

/** Stands in for the app when it cannot go on. It needs neither the engine nor navigation. */
export function Halted({ title, message, onRetry, children }: HaltedProps): ReactNode {
  return (
    <ScrollView
      testID="halted"
      className="flex-1 bg-background"
      contentContainerClassName="w-full max-w-[560px] grow justify-center self-center p-safe-offset-4"
    >
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        <Button label="Try again" className="mt-3" onPress={onRetry} />
        {children}
      </EmptyState>
    </ScrollView>
  );
}
