import { createContext, useContext, useMemo, useRef, useState } from 'react';

import { ActionDialog } from './overlay/ActionDialog';
import { MenuSheet } from './overlay/MenuSheet';
import { PortalHost } from './overlay/PortalHost';

const DialogContext = createContext(null);

/** Provides `useDialog`, and hosts every `Dialog` and `BottomSheet`. Render it around the navigators. */
export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const nextRequestId = useRef(0);

  const dialogs = useMemo(() => {
    function openRequest(Component, props) {
      const id = nextRequestId.current++;
      return new Promise((resolve) => {
        function onResult(value) {
          setRequests((openRequests) => openRequests.filter((request) => request.id !== id));
          resolve(value);
        }
        setRequests((openRequests) => [...openRequests, { id, Component, props: { ...props, onResult } }]);
      });
    }

    return {
      showDialog: (options) => openRequest(ActionDialog, options),
      showMenu: (options) => openRequest(MenuSheet, options),
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      <PortalHost>
        {children}
        {requests.map(({ id, Component, props }) => (
          <Component key={id} {...props} />
        ))}
      </PortalHost>
    </DialogContext>
  );
}

/**
 * Returns stable functions that resolve to the chosen `value`, or to null on dismissal.
 * @returns {{
 *   showDialog: (options: { title: string, message?: string,
 *     actions?: { label: string, value?: *, variant?: string, icon?: string }[] }) => Promise<*>,
 *   showMenu: (options: { title: string, options: { label: string, value: *, subtitle?: string, icon?: string,
 *     isLocked?: boolean, isSelected?: boolean, isDestructive?: boolean }[] }) => Promise<*>,
 * }}
 */
export function useDialog() {
  return useContext(DialogContext);
}
