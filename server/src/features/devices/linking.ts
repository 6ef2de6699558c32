import { CODE_ALPHABET } from '@sqo/domain/codes';
import { CLAIM_CODE, type Readings } from '@sqo/domain/devices';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import type { NotNull } from 'kysely';
import { dateOn, MINUTE, type Clock } from '../../clock';
import type { Db } from '../../db/connection';
import { newCode, sha256 } from '../../http/secrets';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import type { Writer } from '../../sync/push';
import { grantRefreshCard } from '../cards/refreshCards';
import type { DeviceRow } from './tables';

export function ownDevice(db: Db, userId: string, id: string): Promise<DeviceRow> {
  return db
    .selectFrom('devices')
    .selectAll()
    .where((where) => where.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notAllowed());
}

export async function ownerOf(db: Db, id: string): Promise<string | undefined> {
  const device = db.selectFrom('devices').select('userId').where('id', '=', id);
  return (await device.executeTakeFirst())?.userId;
}

export function issueClaimCode(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  id: string,
  firstReadings: Readings,
): Promise<{ code: string; expiresAt: number }> {
  const code = newCode(CODE_ALPHABET, CLAIM_CODE.length);
  const claimCodeExpiresAt = dateOn(clock, CLAIM_CODE.minutes * MINUTE);
  return db.transaction().execute(async (tx) => {
    // This waits for a claim under way, so that a linked calculator never has a code.
    await tx
      .updateTable('calculators')
      .set({ claimCodeHash: sha256(code), claimCodeExpiresAt, firstReadings })
      .where('id', '=', id)
      .execute();
    if (await ownerOf(tx, id)) throw new Refusal('conflict', 'This calculator is linked already.');
    return { code, expiresAt: claimCodeExpiresAt.getTime() };
  });
}

function badCode(message: string): Refusal {
  return new Refusal('invalid', message, { field: 'code' });
}

async function whyNotOpen({ tx, userId }: Writer, codeHash: Buffer): Promise<string> {
  const used = await tx
    .selectFrom('usedClaimCodes')
    .select('calculatorId')
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  if (!used) return 'No calculator shows this code. Check its screen and try again.';
  const owner = await ownerOf(tx, used.calculatorId);
  if (!owner) return 'This code has been used. Enter the new one that the calculator shows.';
  return owner === userId ? 'Already linked to your account' : 'Already linked to another account';
}

/** "Calculator", then "Calculator 2", so that two can be told apart. */
async function freeName({ tx, userId }: Writer): Promise<string> {
  const own = await tx.selectFrom('devices').select('name').where('userId', '=', userId).execute();
  const taken = new Set(own.map((device) => device.name));
  let name = 'Calculator';
  for (let count = 2; taken.has(name); count++) name = `Calculator ${count}`;
  return name;
}

export async function link(
  writer: Writer,
  clock: Clock,
  code: string,
): Promise<{ id: string; cardGranted: boolean }> {
  const { tx, userId } = writer;
  const [codeHash, now] = [sha256(code), dateOn(clock)];
  const calculator = await tx
    .selectFrom('calculators')
    .select(['id', 'claimCodeExpiresAt', 'firstReadings', 'cardGranted'])
    .where('claimCodeHash', '=', codeHash)
    .forUpdate()
    .$narrowType<{ claimCodeExpiresAt: NotNull; firstReadings: NotNull }>()
    .executeTakeFirst();
  if (!calculator) throw badCode(await whyNotOpen(writer, codeHash));
  const { id, claimCodeExpiresAt, firstReadings } = calculator;
  if (claimCodeExpiresAt <= now) {
    throw badCode('This code has expired. Enter the new one that the calculator shows.');
  }
  await tx
    .updateTable('calculators')
    .set({ claimCodeHash: null, claimCodeExpiresAt: null, firstReadings: null, cardGranted: true })
    .where('id', '=', id)
    .execute();
  await tx.insertInto('usedClaimCodes').values({ codeHash, calculatorId: id }).execute();
  const name = await freeName(writer);
  await tx
    .insertInto('devices')
    .values({ ...firstReadings, id, userId, name, claimedAt: now, lastSeenAt: now })
    .execute();
  if (!calculator.cardGranted) await grantRefreshCard(writer, clock);
  return { id, cardGranted: !calculator.cardGranted };
}

export function unlink(db: Db, userId: string, id: string): Promise<void> {
  return asUser(db, userId, async (tx) => {
    await ownDevice(tx, userId, id);
    await tx.deleteFrom('devices').where('id', '=', id).execute();
  });
}
