import { Command } from 'commander';

import { exitWithError } from '../exitWithError.js';
import { createTokenCommands } from './tokenCommands.js';

const program = new Command('admin').description('Back-office commands for Wrenfield staff.');
for (const command of createTokenCommands()) program.addCommand(command);

await program.parseAsync().catch(exitWithError);
