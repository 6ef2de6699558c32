import { typedName } from '@sqo/domain/fields';
import type { Command } from 'commander';
import { dateOn, DAY } from '../clock';
import { issueCoupon } from '../features/cards/coupons';
import { fulfilRefresh, listRefreshRequests } from '../features/cards/refreshCards';
import type { Services } from '../services';
import { positiveNumber, printRows, reading } from './terminal';

interface Terms {
  units: number;
  uses: number;
  days?: number;
  title: string;
}

export function addCardCommands(program: Command, services: () => Services): void {
  const count = reading(positiveNumber);
  program
    .command('coupons')
    .description('issue coupons')
    .command('issue')
    .description("print a new coupon's code, which cannot be shown again")
    .requiredOption('--units <number>', 'explanations that its card adds', count)
    .option('--uses <number>', 'accounts that can redeem it, each once', count, 1)
    .option('--days <number>', 'until the code and its cards expire', count)
    .option(
      '--title <text>',
      'shown on the card',
      reading(typedName(80, 'Give a title.')),
      'Extra explanations',
    )
    .action(async ({ units, uses, days, title }: Terms) => {
      const { db, clock } = services();
      const expiresAt = days ? dateOn(clock, days * DAY) : null;
      console.log(await issueCoupon(db, { title, units, usesLeft: uses, expiresAt }));
    });

  const refresh = program.command('refresh').description('list and fulfil refresh requests');
  refresh
    .command('list')
    .description('the open requests, oldest first')
    .action(async () => printRows(await listRefreshRequests(services().db)));
  refresh
    .command('fulfil <reference>')
    .description('mark one as done')
    .action(async (reference: string) => {
      if (!(await fulfilRefresh(services(), reference)))
        program.error('No open request has this reference.');
      console.log('Fulfilled.');
    });
}
