import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

// Android backs up only what is included, which leaves out scripture and the sign-in token.
// RKStorage is AsyncStorage's database, and the `database` domain adds its journals by itself.
const INCLUDE_RULES = `
  <include domain="file" path="SQLite/reader.db" />
  <include domain="file" path="SQLite/reader.db-wal" />
  <include domain="database" path="RKStorage" />
`;

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${INCLUDE_RULES}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
<cloud-backup>${INCLUDE_RULES}</cloud-backup>
<device-transfer>${INCLUDE_RULES}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(androidRoot: string): Promise<void> {
  const directory = path.join(androidRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [name, rules] of Object.entries(RULES_BY_RESOURCE_NAME)) {
    const xml = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
    await writeFile(path.join(directory, `${name}.xml`), xml);
  }
}

const withBackupRules: ConfigPlugin = (config) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      await writeRuleFiles(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
};

export default withBackupRules;
