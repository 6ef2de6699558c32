import { id } from '@sqo/domain/fields';
import type { Command } from 'commander';
import { dismissReport, listReports, removeMessage } from '../features/rooms/reports';
import type { Services } from '../services';
import { reading } from './terminal';

export function addReportCommands(program: Command, services: () => Services): void {
  const reports = program.command('reports').description('list reports and remove messages');
  reports
    .command('list')
    .description('the open reports, oldest first')
    .action(async () => {
      const open = await listReports(services().db);
      // Too wide for a table. Printed as objects, their strings are quoted all the same.
      console.log(open.length ? open : 'None.');
    });
  reports
    .command('remove-message')
    .description('delete a message for everyone, and close its reports')
    .argument('<messageId>', 'from the list', reading(id))
    .action(async (messageId: string) => {
      if (!(await removeMessage(services(), messageId))) program.error('No message has this id.');
      console.log('Removed.');
    });
  reports
    .command('dismiss')
    .description('close a report and leave its message')
    .argument('<id>', 'from the list', reading(id))
    .action(async (reportId: string) => {
      if (!(await dismissReport(services().db, reportId)))
        program.error('No open report has this id.');
      console.log('Dismissed.');
    });
}
