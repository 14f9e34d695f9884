import { create } from 'zustand';

/** The Log sheet opens from Home's tile and from an alarm, over whichever screen is in front. */
export const useLogSheet = create<{ open: boolean }>(() => ({ open: false }));

export const openLogSheet = (): void => useLogSheet.setState({ open: true });

export const closeLogSheet = (): void => useLogSheet.setState({ open: false });
