import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

export function coveredProps(covered: boolean): { inert: boolean; 'aria-hidden': boolean } {
  return { inert: covered, 'aria-hidden': covered };
}

/** While on top, a layer holds the focus and answers Escape. Closing it gives the focus back. */
export function useModalBehaviour(
  onTop: boolean,
  onBack?: () => void,
): RefObject<HTMLElement | null> {
  const ref = useRef<HTMLElement>(null);
  const [opener] = useState(() => document.activeElement);
  const back = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!onTop) return;
    if (!ref.current?.contains(document.activeElement)) ref.current?.focus();
    // A text input stops a key from bubbling, so it is caught on the way down.
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') back();
    };
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onTop]);

  useEffect(
    () => () => {
      requestAnimationFrame(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body) {
          opener.focus({ preventScroll: true });
        }
      });
    },
    [opener],
  );
  return ref;
}
