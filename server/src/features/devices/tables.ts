import type { PinChange, PinState, Readings, TextSize } from '@sqo/domain/devices';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Feeds } from '../../sync/pull';

declare module '../../db/tables' {
  interface Tables {
    calculators: {
      id: Generated<string>;
      secretHash: Buffer;
      claimCodeHash: Buffer | null;
      claimCodeExpiresAt: Date | null;
      firstReadings: Readings | null;
      cardGranted: Generated<boolean>;
      seenAcknowledgements: Generated<number[]>;
      provisionedAt: Date;
    };
    usedClaimCodes: { codeHash: Buffer; calculatorId: string };
    devices: Readings & {
      id: string;
      userId: string;
      claimId: Generated<string>;
      name: string;
      claimedAt: Date;
      lastSeenAt: Date;
      pinHash: string | null;
      pinNumber: Generated<number>;
      offeredPinHash: string | null;
      pendingPinHash: string | null;
      pendingPinNumber: Generated<number>;
      pinState: GeneratedAlways<PinState>;
      offeredChange: GeneratedAlways<PinChange | null>;
    };
    answerDisplays: {
      questionId: string;
      userId: string;
      deviceTextSize: TextSize;
      /** Rises with each choice. */
      number: Generated<number>;
      setAt: Date;
      appliedAt: Date | null;
    };
  }
}

export type DeviceRow = Selectable<Tables['devices']>;

export const deviceFeeds: Feeds = {
  devices: {
    from: 'devices where id = change.id and user_id = change.user_id',
    fields: {
      id: 'id',
      name: 'name',
      claimedAt: 'ms(claimed_at)',
      batteryPct: 'battery_pct',
      wifiRssi: 'wifi_rssi',
      temperatureC: 'temperature_c',
      lastSeenAt: 'ms(last_seen_at)',
      pinState: 'pin_state',
      pinNumber: 'pin_number',
    },
  },
  answerDisplays: {
    from: 'answer_displays where question_id = change.id and user_id = change.user_id',
    fields: {
      id: 'question_id',
      deviceTextSize: 'device_text_size',
      setAt: 'ms(set_at)',
      appliedAt: 'ms(applied_at)',
    },
  },
};
