export type SoundName = 'siren' | 'chime';

/** The app's own audio, which needs no notification permission and passes Silent mode (A13). */
export interface Sound {
  /** The siren repeats until `stop`, and a chime plays once. Rejects when the system refuses. */
  play(name: SoundName): Promise<void>;
  stop(): void;
}
