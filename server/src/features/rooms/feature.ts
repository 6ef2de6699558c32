import type { Feature } from '../../feature';
import type { Services } from '../../services';

export const rooms: (services: Services) => Feature = () => ({});
