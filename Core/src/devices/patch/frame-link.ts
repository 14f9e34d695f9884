import type { Link } from '../../ports';
import { joinFragments, toFragments } from './frames';
import { PATCH_REPORTS, PATCH_REQUESTS } from './gatt';

/** Carries whole frames over a link, and gives the function that sends one. */
export function openFrameLink(
  link: Link,
  onFrame: (frame: Uint8Array) => void,
): (frame: Uint8Array) => void {
  link.subscribe(PATCH_REPORTS, joinFragments(onFrame));
  return (frame) => {
    for (const fragment of toFragments(frame, link.maxWriteBytes)) {
      // Neither outcome of a write says what the patch did. Only its reports do.
      link.write(PATCH_REQUESTS, fragment).catch(() => undefined);
    }
  };
}
