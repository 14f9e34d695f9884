import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../Icon';
import { useKeptInView } from '../Keyboard';
import { Body, Caption } from '../Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone, as in a table. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export const FIELD_BOX = 'min-h-13 rounded-2xl border border-field-line bg-field';

export function FieldMessage({ error }: { error?: string }): ReactNode {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  if (!error) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} tone="warning" size={16} />
      </View>
      <Caption tone="warning" className="flex-1">
        {error}
      </Caption>
    </View>
  );
}

/** A control between its label and its error or hint. */
export function Field(props: FieldProps & { focused?: boolean; children: ReactNode }): ReactNode {
  const { label, hideLabel, hint, error, focused, children } = props;
  const ref = useKeptInView(focused ? error : undefined);
  return (
    <View ref={ref} className="gap-1.5">
      {!hideLabel && <Body className="font-medium text-sm">{label}</Body>}
      {children}
      <FieldMessage error={error} />
      {hint && !error && <Caption>{hint}</Caption>}
    </View>
  );
}
