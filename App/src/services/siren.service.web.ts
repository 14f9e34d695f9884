import type { Unsubscribe } from '@companion/core';
import { Asset } from 'expo-asset';
import cautionSound from '../../assets/sounds/caution.wav';
import warningSound from '../../assets/sounds/warning.wav';

// Fetched at start, so that a warning still sounds once the network has gone.
const audio = new Audio(Asset.fromModule(warningSound).uri);
audio.loop = true;
const caution = new Audio(Asset.fromModule(cautionSound).uri);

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

export function playCaution(): void {
  caution.currentTime = 0;
  caution.play().catch(() => undefined);
}
