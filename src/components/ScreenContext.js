import { createContext } from 'react';

/**
 * The layout that `Screen` shares with its content. `bottomInset` is the part of the bottom safe area that neither
 * a tab bar nor a footer covers.
 */
export const ScreenContext = createContext({ bottomInset: 0, footerHeight: 0, setFooterHeight() {} });
