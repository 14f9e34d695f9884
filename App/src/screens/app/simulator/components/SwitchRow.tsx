import type { ComponentProps, ReactNode } from 'react';
import { SwitchField } from '@/components/fields/Toggles';

export function SwitchRow(props: ComponentProps<typeof SwitchField>): ReactNode {
  return <SwitchField className="px-4 py-3" {...props} />;
}
