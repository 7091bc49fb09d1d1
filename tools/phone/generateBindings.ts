import { BINDINGS_DIRECTORY, runNitrogen } from './nitrogen';

console.log(runNitrogen(BINDINGS_DIRECTORY));
