/** Runs a tool of the server's virtual environment in `backend/`: `backend.ts TOOL [ARGUMENT...]`. */
import { BACKEND_DIRECTORY, getPythonToolPath } from './lib/paths';
import { runCommand } from './lib/processes';

const [toolName = 'python', ...args] = process.argv.slice(2);
runCommand(getPythonToolPath(toolName), args, { cwd: BACKEND_DIRECTORY });
