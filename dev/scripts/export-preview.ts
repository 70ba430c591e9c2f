import { loadE2eEnvironment } from './environment';
import { runCommand } from './processes';

runCommand('expo export dev --platform web', loadE2eEnvironment());
