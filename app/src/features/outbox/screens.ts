import type { Screens } from '../../navigation/routes';
import { OutboxScreen } from './OutboxScreen';

export const outboxScreens: Screens = { Outbox: OutboxScreen };
