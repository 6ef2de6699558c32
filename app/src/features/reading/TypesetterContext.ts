import type { Typesetter } from '@sqo/domain/formulas';
import { createContext } from 'react';

export const TypesetterContext = createContext<Typesetter | null>(null);
