import { createContext } from 'react';

/** A function that takes the focused field's view (null on blur) and keeps it scrolled into view. */
export const RevealFieldContext = createContext(null);
