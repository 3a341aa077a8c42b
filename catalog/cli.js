import { Command } from 'commander';
import { registerBuildCommand } from './build/command.js';
import { registerDownloadCommand } from './download/command.js';
import { registerParseCommand } from './parse/command.js';
import { registerPublishCommand } from './publish/command.js';

const program = new Command('catalog').description(
  "Imports the chains' statutory price feeds: download, then build, then publish.",
);
registerDownloadCommand(program);
registerParseCommand(program);
registerBuildCommand(program);
registerPublishCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
