import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const API_HOST = 'api.wicklight.example';

/** Everything that app.config.ts and its plugins read. */
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets/images',
  'lib',
  'locales',
  'plugins',
  'theme',
  'widgets',
];

function runExpo(projectDirectory: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      WICKLIGHT_API_URL: `https://${API_HOST}`,
    },
  });
}

/** Works on a copy, because prebuild writes into the project and edits its package.json. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const input of CONFIG_INPUTS) {
    cpSync(input, path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runExpo(outputDirectory, ['prebuild', '--no-install']);
}

export function exportBundles(outputDirectory: string): void {
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpo(process.cwd(), [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    '--max-workers=2',
    `--output-dir=${outputDirectory}`,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
}
