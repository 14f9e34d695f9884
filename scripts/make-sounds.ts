/** Writes the two alarm sounds and a silence to App/assets/sounds. Run with `npx tsx scripts/make-sounds.ts`. */
import { writeFile } from 'node:fs/promises';

interface Tone {
  hz: number;
  soundS: number;
  restS: number;
}

const RATE_HZ = 8000;
const FADE_S = 0.015;
/** Overtones carry through a pillow, and reach ears that have lost part of their range. */
const HARMONICS = [1, 0.7, 0.5, 0.3];

/** Three quick pulses and two more, high and insistent. */
const WARNING_BURST: Tone[] = [0.08, 0.08, 0.3, 0.08, 0.6].map((restS, index) => ({
  hz: index < 3 ? 784 : 988,
  soundS: 0.16,
  restS,
}));

/** Three slow falling notes. */
const CAUTION: Tone[] = [659, 523, 440].map((hz) => ({ hz, soundS: 0.3, restS: 0.15 }));

function render({ hz, soundS, restS }: Tone): number[] {
  return Array.from({ length: Math.round((soundS + restS) * RATE_HZ) }, (_, index) => {
    const atS = index / RATE_HZ;
    const envelope = Math.max(0, Math.min(1, atS / FADE_S, (soundS - atS) / FADE_S));
    const wave = HARMONICS.reduce(
      (sum, weight, overtone) => sum + weight * Math.sin(2 * Math.PI * hz * (overtone + 1) * atS),
      0,
    );
    return envelope * wave;
  });
}

/** Mono 16-bit PCM, which both systems take as a notification sound. */
function toWav(samples: number[], loudness: number): Buffer {
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0) || 1;
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // size of the format block
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(RATE_HZ, 24);
  wav.writeUInt32LE(RATE_HZ * 2, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round((sample / peak) * loudness * 0x7fff), 44 + index * 2),
  );
  return wav;
}

async function write(name: string, tones: Tone[], loudness: number): Promise<void> {
  const file = new URL(`../App/assets/sounds/${name}.wav`, import.meta.url);
  await writeFile(file, toWav(tones.flatMap(render), loudness));
}

await write('warning', Array.from({ length: 4 }, () => WARNING_BURST).flat(), 0.98);
await write('caution', CAUTION, 0.8);
await write('silence', [{ hz: 0, soundS: 0, restS: 5 }], 0);
