import { id } from '@sqo/domain/fields';
import type { Command } from 'commander';
import { listCalculators, provisionCalculator, releaseCalculator } from '../features/devices/stock';
import type { Services } from '../services';
import { positiveNumber, printRows, reading } from './terminal';

export function addCalculatorCommands(program: Command, services: () => Services): void {
  const calculators = program
    .command('calculators')
    .description('provision, list and release calculators');
  calculators
    .command('provision')
    .description("print a new calculator's id and secret as JSON; the secret cannot be shown again")
    .option('--count <number>', 'how many, one a line', reading(positiveNumber), 1)
    .action(async ({ count }: { count: number }) => {
      for (let made = 0; made < count; made++) {
        console.log(JSON.stringify(await provisionCalculator(services())));
      }
    });
  calculators
    .command('list')
    .description('every calculator, with its owner')
    .action(async () => printRows(await listCalculators(services().db)));
  calculators
    .command('release')
    .description('unlink one from its owner, so that it can be claimed afresh')
    .argument('<id>', 'from the list', reading(id))
    .action(async (calculatorId: string) => {
      if (!(await releaseCalculator(services().db, calculatorId)))
        program.error('No linked calculator has this id.');
      console.log('Released.');
    });
}
