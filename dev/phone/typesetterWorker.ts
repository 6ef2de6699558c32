import { createTypesetter } from '@sqo/typeset/typesetter';
import { expose } from 'comlink';

expose(createTypesetter());
