import type { Formula } from '@sqo/domain/formulas';
import { createTypesetter } from './typesetter';

const typesetter = createTypesetter();

// The app calls this from a script that it injects.
Object.assign(window, { typeset: (formulas: Formula[]) => typesetter.typeset(formulas) });
