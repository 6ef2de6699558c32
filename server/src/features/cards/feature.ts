import type { Feature } from '../../feature';
import type { Services } from '../../services';

export const cards: (services: Services) => Feature = () => ({});
