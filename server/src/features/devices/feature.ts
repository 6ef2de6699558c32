import type { Feature } from '../../feature';
import type { Services } from '../../services';

export const devices: (services: Services) => Feature = () => ({});
