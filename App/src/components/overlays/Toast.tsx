import { SECOND_MS } from '@companion/core';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { LAYER_RANKS } from '@/stores/layers';
import { Strong } from '../Text';

const SHOWN_MS = 3 * SECOND_MS;

const useToast = create<{ toast?: { message: string } }>(() => ({}));

/** Only for news that may be missed. A failure belongs in a `Notice`. */
export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View
      aria-live="polite"
      className="absolute inset-x-4 bottom-safe-offset-24 items-center"
      style={{ zIndex: LAYER_RANKS.alarm - 1, pointerEvents: 'none' }}
    >
      {toast && (
        <View className="max-w-full rounded-3xl bg-foreground px-5 py-3">
          <Strong className="text-center text-sm text-background">{toast.message}</Strong>
        </View>
      )}
    </View>
  );
}
