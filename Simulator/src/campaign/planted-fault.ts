import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** A guard taken out of Core, to show that a campaign notices. The checkout is never changed. */
export interface PlantedFault {
  /** What the app then does wrong, after the ruling that forbids it. */
  name: string;
  /** Each replaces text that occurs once in a file under Core/src. */
  edits: [file: string, text: string, replacement: string][];
}

/** The source of each file that the fault changes, by its path. */
export function plant({ name, edits }: PlantedFault): Map<string, string> {
  const sources = new Map<string, string>();
  for (const [file, text, replacement] of edits) {
    const path = fileURLToPath(new URL(`../../../Core/src/${file}`, import.meta.url));
    const pieces = (sources.get(path) ?? readFileSync(path, 'utf8')).split(text);
    if (pieces.length !== 2) {
      throw new Error(
        `"${name}" needs this once in ${file}, not ${pieces.length - 1} times: ${text}`,
      );
    }
    sources.set(path, pieces.join(replacement));
  }
  return sources;
}
