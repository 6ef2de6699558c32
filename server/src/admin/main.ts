import { Command } from 'commander';
import Fastify from 'fastify';
import { loggerOptions } from '../http/logging';
import { startServices, type Services } from '../services';
import { exitWith, readSettings } from '../settings';
import { addAccountCommands } from './accounts';
import { addCalculatorCommands } from './calculators';
import { addCardCommands } from './cards';
import { addReportCommands } from './reports';

let services: Services;

// It connects only once a command is about to run, so that help needs no settings.
const program = new Command('npm run admin --')
  .description("The operator's command. It reads the same settings as the server.")
  .hook('preAction', async () => {
    const { log } = Fastify({ logger: loggerOptions('error', process.stderr) });
    services = await startServices(readSettings(process.env), Date, log);
  })
  .hook('postAction', () => services.close());

for (const add of [addAccountCommands, addCalculatorCommands, addCardCommands, addReportCommands])
  add(program, () => services);
await program.parseAsync().catch(exitWith);
