import type { Feature } from '../../feature';
import type { Services } from '../../services';

export const exporting: (services: Services) => Feature = () => ({});
