import type { Unsubscribe } from '@companion/core';
import { Asset } from 'expo-asset';
import warningSound from '../../assets/sounds/warning.wav';

// Fetched at start, so that a warning still sounds once the network has gone.
const audio = new Audio(Asset.fromModule(warningSound).uri);
audio.loop = true;

/** A browser plays nothing until its page has been touched, so each touch tries again. */
export function startSiren(): Unsubscribe {
  const play = (): void => void audio.play().catch(() => undefined);
  window.addEventListener('pointerup', play);
  play();
  return () => {
    window.removeEventListener('pointerup', play);
    audio.pause();
    audio.currentTime = 0;
  };
}
