import { createContext } from 'react';

/** While editing is locked, a function that asks to unlock it and resolves to whether it did. */
export const EditLockContext = createContext(null);
