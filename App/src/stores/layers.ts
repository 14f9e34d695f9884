import { create } from 'zustand';

/** From the bottom up. Nothing ever lies over an alarm. */
export const LAYER_RANKS = { sheet: 1, signIn: 2, dialog: 3, alarm: 5 };

interface OpenLayer {
  id: string;
  rank: number;
}

/** What lies over the screens, lowest first. Only the last can be touched or read out. */
const useLayers = create<{ open: OpenLayer[] }>(() => ({ open: [] }));

export function openLayer(layer: OpenLayer): () => void {
  useLayers.setState(({ open }) => ({ open: [...open, layer].sort((a, b) => a.rank - b.rank) }));
  return () => useLayers.setState(({ open }) => ({ open: open.filter((it) => it !== layer) }));
}

/** Whether another layer lies over this one or, without an id, over the screens. */
export function useCovered(id?: string): boolean {
  return useLayers(({ open }) => open.length > 0 && open.at(-1)?.id !== id);
}

export function useAlarmShowing(): boolean {
  return useLayers(({ open }) => open.at(-1)?.rank === LAYER_RANKS.alarm);
}
