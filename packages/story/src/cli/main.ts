import { describeUnknownName } from '../compiler';
import { runBuild } from './build-command';
import { runCheck } from './check-command';
import { runAssignIds, runRelease, runStamp } from './edit-commands';
import { parseSelection, type Selection } from './selection';

const COMMANDS = new Map<string, (selection: Selection) => void>([
  ['build', runBuild],
  ['check', runCheck],
  ['ids', runAssignIds],
  ['stamp', runStamp],
  ['release', runRelease],
]);

const [commandName = '', ...names] = process.argv.slice(2);
try {
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand)
    throw new Error(describeUnknownName('command', commandName, [...COMMANDS.keys()]));
  runCommand(parseSelection(names));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
