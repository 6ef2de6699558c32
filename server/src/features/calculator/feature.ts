import type { Feature } from '../../feature';
import type { Services } from '../../services';
import type { Explain } from '../explanations/explain';

export const calculator: (services: Services, explain: Explain) => Feature = () => ({});
