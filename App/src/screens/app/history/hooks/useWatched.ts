import type { HistoryView } from '@companion/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

/** A view's state, kept current while its screen is in front and the app is open. */
export function useWatched<State>(view: HistoryView<State>): State {
  useFocusEffect(
    useCallback(() => {
      let unwatch: (() => void) | undefined = view.watch();
      const foreground = AppState.addEventListener('change', (now) => {
        unwatch?.();
        unwatch = now === 'background' ? undefined : view.watch();
      });
      return () => {
        foreground.remove();
        unwatch?.();
      };
    }, [view]),
  );
  return useStore(view.state);
}
