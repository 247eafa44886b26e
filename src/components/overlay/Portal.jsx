import { useContext, useId, useLayoutEffect } from 'react';

import { PortalContext } from './PortalHost';

/** Renders its children in `PortalHost`. They receive the host's React contexts, not those of the caller. */
export function Portal({ children }) {
  const setLayer = useContext(PortalContext);
  const id = useId();

  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id]);

  return null;
}
