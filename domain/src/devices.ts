export const deviceCollections = {};

export const deviceWrites = {};

export interface DeviceEvent {
  type: 'pin_switched';
  deviceId: string;
}
