// Fails if an exported phone bundle contains a module of a development or test directory.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../frontend/dist/_expo/static/js');
const PLATFORMS = ['ios', 'android'];
const TOOLING_PATH = /^\/(frontend\/(dev|test)|dataset|e2e|benchmark)\//;

function listModulePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of PLATFORMS) {
  const modulePaths = listModulePaths(platform);
  if (!modulePaths.includes('/frontend/index.ts')) {
    throw new Error(`The ${platform} source map does not list /frontend/index.ts`);
  }
  const toolingPaths = modulePaths.filter((modulePath) => TOOLING_PATH.test(modulePath));
  if (toolingPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingPaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none of them development code`);
}
