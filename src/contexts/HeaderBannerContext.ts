import { createContext, type ReactNode } from 'react';

/** The banner that every header shows directly below the status bar. */
export const HeaderBannerContext = createContext<ReactNode>(null);
