import { exitWithError } from './exitWithError';
import { startSeededServer } from './server/startSeededServer';

startSeededServer().catch(exitWithError);
