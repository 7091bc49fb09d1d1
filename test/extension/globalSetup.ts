export { runExtensionBuild as default } from '../../tools/extension/runBuild';
