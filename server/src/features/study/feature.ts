import type { Feature } from '../../feature';
import type { Services } from '../../services';

export const study: (services: Services) => Feature = () => ({});
