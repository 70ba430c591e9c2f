import { createContext } from 'react';

export const IsTabScreenContext = createContext(false);
