/** Prints the size of each exported phone bundle, and fails if one holds development code. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'apps/mobile/dist/_expo/static/js';
/** Source maps name each file from the repository root, as in "/dev/preview/index.tsx". */
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|apps\/mobile\/testing|node_modules\/react-native-web)\//;
const ENTRY_SOURCE = '/apps/mobile/index.tsx';

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`directory=${directory} has no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundlePath} lacks source=${ENTRY_SOURCE}`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} holds development code: ${developmentSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, ${sources.length} modules`,
  );
}

['ios', 'android'].forEach(checkBundle);
