import { email } from '@sqo/domain/accounts';
import { unitsLeft } from '@sqo/domain/allowance';
import type { Command } from 'commander';
import { z } from 'zod';
import { findUser, setSuspended } from '../features/accounts/access';
import { deleteAccount } from '../features/accounts/deletion';
import { currentAllowance, setUnitsPerPeriod } from '../features/allowance/allowance';
import type { Services } from '../services';
import { asUser } from '../sync/ownership';
import { printRows, reading, wholeNumber } from './terminal';

const unitsOrDefault = z.union([wholeNumber, z.literal('default')], 'Give a number, or "default".');

export function addAccountCommands(program: Command, services: () => Services): void {
  const accounts = program
    .command('accounts')
    .description('list, suspend or delete accounts, and set allowances');
  const forAccount = (name: string, description: string): Command =>
    accounts
      .command(name)
      .description(description)
      .argument('<email>', 'the account', reading(email));
  const idOf = async (email: string): Promise<string> =>
    (await findUser(services().db, { email }))?.id ??
    program.error(`No account has the address ${email}.`);

  accounts
    .command('list')
    .description('every account')
    .action(async () => {
      const columns = [
        'email',
        'displayName',
        'createdAt',
        'allowancePerPeriod',
        'suspendedAt',
      ] as const;
      printRows(await services().db.selectFrom('users').select(columns).orderBy('email').execute());
    });

  forAccount('allowance', 'set its units per period, from now on')
    .argument('<units>', 'a number, or "default"', reading(unitsOrDefault))
    .action(async (email: string, units: number | 'default') => {
      const userId = await idOf(email);
      const allowance = await asUser(services().db, userId, async (tx) => {
        await setUnitsPerPeriod({ tx, userId }, services(), units === 'default' ? null : units);
        return currentAllowance({ tx, userId }, services());
      });
      console.log(`${email} has ${unitsLeft(allowance)} of ${allowance.aiAllowanceTotal} left.`);
    });

  forAccount('suspend', 'end its sessions and keep it out; its records stay').action(
    async (email: string) => {
      await setSuspended(services(), await idOf(email), true);
      console.log(`Suspended ${email}.`);
    },
  );

  forAccount('resume', 'let a suspended account sign in again').action(async (email: string) => {
    await setSuspended(services(), await idOf(email), false);
    console.log(`${email} can sign in again.`);
  });

  forAccount('delete', 'remove it for good, with its records, messages and photos')
    .requiredOption('--yes', 'confirms that this cannot be undone')
    .action(async (email: string) => {
      await deleteAccount(services(), await idOf(email));
      console.log(`Deleted ${email}.`);
    });
}
