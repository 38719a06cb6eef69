import { Command } from 'commander';

import { exitWithError } from '../exitWithError.js';
import { createImportCommand } from './importCommand.js';
import { createPublishDocumentsCommand } from './publishDocumentsCommand.js';
import { createTokenCommands } from './tokenCommands.js';

const program = new Command('admin').description('Back-office commands for Wrenfield staff.');
const commands = [...createTokenCommands(), createImportCommand(), createPublishDocumentsCommand()];
for (const command of commands) program.addCommand(command);

await program.parseAsync().catch(exitWithError);
