export const roomCollections = {};

export const roomWrites = {};

export interface RoomEvent {
  type: 'room_message';
  roomId: string;
}
