import { hash } from '@node-rs/argon2';
import type { PinAcknowledgement } from '@sqo/domain/calculator';
import type { deviceEndpoints } from '@sqo/domain/devices';
import type { ParsedOf } from '@sqo/domain/endpoints';
import { Refusal } from '@sqo/domain/refusals';
import { sql, type Updateable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Limit } from '../../http/limits';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import type { Writer } from '../../sync/push';
import { emit } from '../../sync/sockets';
import { confirmPassword, matches } from '../accounts/passwords';
import { ownDevice } from './linking';
import type { DeviceRow } from './tables';

/** Guesses on the phone and on the calculator count together. */
const WRONG_PINS: Limit = { of: 'wrong PINs', max: 5, minutes: 15 };
const ACKNOWLEDGEMENTS_KEPT = 1000;

/** Passes if there is no PIN. Call it outside any transaction. */
export async function requirePin(
  { limits }: Pick<Services, 'limits'>,
  { claimId, pinHash }: Pick<DeviceRow, 'claimId' | 'pinHash'>,
  pin: string | undefined,
  field = 'pin',
): Promise<void> {
  if (!pinHash) return;
  if (!pin) throw new Refusal('not_allowed', 'Enter the PIN.', { field, reason: 'pin_needed' });
  await limits.guess(WRONG_PINS, claimId, async () => {
    if (await matches(pinHash, pin)) return;
    throw new Refusal('not_allowed', 'Wrong PIN.', { field, reason: 'wrong_pin' });
  });
}

/** An offer stands until it is acknowledged, so a later wish waits behind it. */
function wanting(device: DeviceRow, pendingPinHash: string | null): Updateable<Tables['devices']> {
  const { pinHash, pinNumber, pendingPinNumber, offeredChange } = device;
  // A first PIN that is taken back never comes into force.
  if (!pendingPinHash && !pinHash) {
    return { pendingPinHash, offeredPinHash: null, pinNumber: pendingPinNumber };
  }
  const isTheOffer = !offeredChange || (offeredChange === 'pendingRemove' && !pendingPinHash);
  return isTheOffer
    ? { pendingPinHash, offeredPinHash: pendingPinHash, pendingPinNumber: pinNumber + 1 }
    : { pendingPinHash, pendingPinNumber: pinNumber + 2 };
}

/** A first PIN guards its own removal even before it is in force. */
function guardingHash(device: DeviceRow): string | null {
  return device.pinHash ?? device.pendingPinHash;
}

export async function changePin(
  services: Services,
  userId: string,
  { params: { id }, body }: ParsedOf<typeof deviceEndpoints.changePin>,
): Promise<{ pinNumber: number }> {
  const found = await ownDevice(services.db, userId, id);
  const pinHash = guardingHash(found);
  if (body.password) await confirmPassword(services, userId, body.password);
  else await requirePin(services, { ...found, pinHash }, body.currentPin, 'currentPin');
  const wanted = body.newPin && (await hash(body.newPin));

  return asUser(services.db, userId, async (tx) => {
    const device = await ownDevice(tx, userId, id);
    if (guardingHash(device) !== pinHash) {
      throw new Refusal('conflict', 'The PIN has just changed. Try again.');
    }
    return tx
      .updateTable('devices')
      .set(wanting(device, wanted))
      .where('id', '=', id)
      .returning('pinNumber')
      .executeTakeFirstOrThrow();
  });
}

/** Puts the offered change in force, unless the acknowledgement is a repeat or is for another. */
export async function acknowledgePin(
  { limits }: Pick<Services, 'limits'>,
  { tx, userId }: Writer,
  id: string,
  { pinAck, at, number }: PinAcknowledgement,
): Promise<void> {
  const device = await ownDevice(tx, userId, id);
  const pinNumber = device.pinNumber + 1;
  const isNew = await tx
    .updateTable('calculators')
    .set({
      seenAcknowledgements: sql`(${at}::bigint || seen_acknowledgements)[:${ACKNOWLEDGEMENTS_KEPT}]`,
    })
    .where('id', '=', id)
    .where(sql<boolean>`${at} <> all(seen_acknowledgements)`)
    .returning('id')
    .executeTakeFirst();
  if (!isNew || pinAck !== device.offeredChange || (number ?? pinNumber) !== pinNumber) return;

  const more = device.pendingPinNumber > pinNumber;
  const next = more ? device.pendingPinHash : null;
  await tx
    .updateTable('devices')
    .set({ pinNumber, pinHash: device.offeredPinHash, offeredPinHash: next, pendingPinHash: next })
    .where('id', '=', id)
    .execute();
  await limits.forget(WRONG_PINS, device.claimId, tx);
  await emit(tx, userId, { type: 'pin_switched', deviceId: id, change: pinAck, more });
}
