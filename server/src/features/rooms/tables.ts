import type { ReportReason, SentMessage } from '@sqo/domain/messages';
import type { Generated } from 'kysely';
import type { Feeds } from '../../sync/pull';

declare module '../../db/tables' {
  interface Tables {
    rooms: {
      id: string;
      code: string;
      name: string;
      createdBy: string | null;
      createdAt: Date;
      lastNumber: Generated<number>;
    };
    roomMembers: {
      roomId: string;
      userId: string;
      joinedAt: Date;
      seniority: Generated<number>;
      readNumber: number;
    };
    roomBans: { roomId: string; userId: string };
    messages: Omit<SentMessage, 'sentAt'> & { sentAt: Date };
    deletedMessages: { roomId: string; id: string; number: number };
    blocks: { userId: string; blockedId: string; name: string };
    reports: {
      id: Generated<string>;
      messageId: string;
      roomName: string;
      senderId: string;
      reporterId: string;
      reason: ReportReason;
      text: string | null;
      createdAt: Date;
    };
  }
}

export const roomFeeds: Feeds = {
  rooms: {
    from: `room_members join rooms on rooms.id = room_id
      where room_id = change.id and user_id = change.user_id`,
    fields: { id: 'room_id', name: 'name', joinedAt: 'ms(joined_at)' },
  },
  blocks: {
    from: 'blocks where blocked_id = change.id and user_id = change.user_id',
    fields: { id: 'blocked_id', name: 'name' },
  },
};

/** SQL for a row of `messages` as a `SentMessage`. */
export const MESSAGE_FIELDS = `id, room_id as "roomId", number, sender_id as "senderId",
  sender_name as "senderName", text, image_path as "imagePath",
  device_image_path as "deviceImagePath", image_aspect as "imageAspect", ms(sent_at) as "sentAt"`;
