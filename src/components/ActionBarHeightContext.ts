import { createContext } from 'react';

interface ActionBarHeight {
  /** The height that the screen's `ActionBar` covers above an open keyboard. */
  height: number;
  setHeight?: (height: number) => void;
}

export const ActionBarHeightContext = createContext<ActionBarHeight>({ height: 0 });
