/** Fails if a bundle from `expo export --source-maps` contains development code or a test login. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import devAccounts from '../dev/accounts.json';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|test)\/|\/node_modules\/(maplibre-gl|msw|react-native-web)\//;
const DEVELOPMENT_CREDENTIALS = [
  devAccounts.password,
  devAccounts.gatewayApiKey,
  ...Object.values(devAccounts.accounts).map((account) => account.email),
];

function readOutputFile(path: string): string {
  return readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8');
}

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));

for (const platform of ['android', 'ios']) {
  const bundlePath: string = fileMetadata[platform].bundle;
  const bundle = readOutputFile(bundlePath);
  const sources: string[] = JSON.parse(readOutputFile(`${bundlePath}.map`)).sources;

  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.deepEqual(
    DEVELOPMENT_CREDENTIALS.filter((credential) => bundle.includes(credential)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from development`);
}
