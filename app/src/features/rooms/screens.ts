import type { Screens } from '../../navigation/routes';
import type { Photo } from '../../platform';
import { RoomScreen } from './conversation/RoomScreen';
import { MembersScreen } from './members/MembersScreen';
import { MessagesScreen } from './MessagesScreen';
import { NewMessageScreen } from './sending/NewMessageScreen';
import { ShareToRoomScreen } from './sending/ShareToRoomScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Members: { id: string };
    NewMessage: { roomId: string; photo?: Photo; text?: string };
  }
}

export const roomScreens: Screens = {
  Messages: MessagesScreen,
  Room: RoomScreen,
  Members: MembersScreen,
  NewMessage: NewMessageScreen,
  ShareToRoom: ShareToRoomScreen,
};
