import { createContext, useContext } from 'react';

/** The system's text size, 1 being the default. The system enlarges text by itself. */
export const TextScaleContext = createContext(1);

/** For what must grow with the text but is not text: icons and math. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** Whether text is so large that things side by side should go one below the other. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.5;
}
