import { transformFileSync } from '@babel/core';
import { build, type Plugin } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROSE } from '../../../tools/bench/prose';
import { LEXICON_PATH, PROJECT_ROOT } from '../../../tools/paths';
import { analyzer } from './support';

/** The platforms that hermes-engine-cli has a binary for. */
const HERMES_DIRECTORIES: Record<string, string> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
};
const hermesDirectory = HERMES_DIRECTORIES[`${process.platform}-${process.arch}`];

const TEXTS = [
  PROSE,
  '\ufeffｶﾞｲﾄﾞと⽇本語の図書\r\n館へ行った😀😀。',
  '學校で𠮟られた。長ーい話が\u3099續く。燦鱲',
  '非 常 口\n2026年4月1日に２人で1,200円、三分の一',
];

/** The runnable Hermes is older than React Native's and lacks classes, so they are lowered too. */
const BABEL_OPTIONS = {
  configFile: false,
  presets: [
    [
      '@babel/preset-env',
      {
        targets: { node: 'current' },
        loose: true,
        include: ['transform-classes', 'transform-class-properties'],
      },
    ],
    'module:@react-native/babel-preset',
  ],
};

const reactNativeBabel: Plugin = {
  name: 'react-native-babel',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => ({
      contents: transformFileSync(path, BABEL_OPTIONS)!.code!,
    }));
  },
};

async function bundleEngine() {
  const { outputFiles } = await build({
    entryPoints: [join(PROJECT_ROOT, 'engine/analyzer/createAnalyzer.ts')],
    bundle: true,
    write: false,
    supported: { 'const-and-let': false },
    globalName: 'engine',
    plugins: [reactNativeBabel],
  });
  return outputFiles[0].text;
}

/** The Hermes CLI cannot read files, so the script carries the lexicon as UTF-16 code units. */
function createScript(engineCode: string) {
  return `${engineCode}
    var codeUnits = ${JSON.stringify(readFileSync(LEXICON_PATH).toString('utf16le'))};
    var lexicon = new Uint16Array(codeUnits.length);
    for (var index = 0; index < lexicon.length; index++) lexicon[index] = codeUnits.charCodeAt(index);
    print(JSON.stringify(${JSON.stringify(TEXTS)}.map(engine.createAnalyzer(lexicon.buffer).analyze)));`;
}

function runHermes(script: string) {
  const directory = mkdtempSync(join(tmpdir(), 'hermes-'));
  const scriptPath = join(directory, 'script.js');
  try {
    writeFileSync(scriptPath, script);
    const executablePath = join(PROJECT_ROOT, 'node_modules/hermes-engine-cli', hermesDirectory, 'hermes');
    return execFileSync(executablePath, ['-w', scriptPath], { encoding: 'utf8', maxBuffer: Infinity });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const testWithHermes = hermesDirectory === undefined ? test.skip : test;

testWithHermes(
  "the engine, compiled with Metro's Babel preset, gives Node's tokens under Hermes",
  async () => {
    const output = runHermes(createScript(await bundleEngine()));
    expect(JSON.parse(output)).toEqual(TEXTS.map(analyzer.analyze));
  },
);
