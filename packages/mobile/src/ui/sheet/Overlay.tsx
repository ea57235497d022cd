import { atom, useAtomValue, useSetAtom } from 'jotai';
import { Fragment, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';

const overlaysAtom = atom<ReadonlyMap<string, ReactNode>>(new Map());

export const hasOverlayAtom = atom((get) => get(overlaysAtom).size > 0);

/** Renders `children` in `OverlayHost`, above every screen and the tab bar. The latest overlay is on top. */
export function Overlay({ children }: { children: ReactNode }): null {
  const id = useId();
  const setOverlays = useSetAtom(overlaysAtom);

  useLayoutEffect(() => setOverlays((overlays) => new Map(overlays).set(id, children)), [id, children, setOverlays]);
  useLayoutEffect(
    () => () => setOverlays((overlays) => new Map([...overlays].filter(([overlayId]) => overlayId !== id))),
    [id, setOverlays],
  );
  return null;
}

export function OverlayHost(): ReactElement[] {
  return [...useAtomValue(overlaysAtom)].map(([id, overlay]) => <Fragment key={id}>{overlay}</Fragment>);
}
