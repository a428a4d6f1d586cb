import { type ConfigPlugin, withEntitlementsPlist, withPlugins } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

interface WidgetOptions {
  name: string;
  displayName: string;
  description: string;
}

/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60_000;

/** expo-widgets always adds this entitlement, which only Live Activities use. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withWidgets: ConfigPlugin<WidgetOptions> = (config, { name, displayName, description }) => {
  const supportedFamilies = [
    'systemSmall',
    'systemMedium',
    'systemLarge',
    'accessoryRectangular',
    'accessoryInline',
  ];
  const iosOptions = {
    bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
    groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
    widgets: [{ name, displayName, description, ios: { supportedFamilies } }],
  };
  const androidOptions: WithAndroidWidgetsParams = {
    fonts: [
      './node_modules/@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf',
      './node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
      './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    ],
    widgets: [
      {
        name,
        label: displayName,
        description,
        minWidth: '180dp',
        minHeight: '110dp',
        targetCellWidth: 4,
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
      },
    ],
  };

  // Mods run in reverse order, so an earlier plugin sees the results of the later ones.
  return withPlugins(config, [
    withoutPushEntitlement,
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', androidOptions],
  ]);
};

export default withWidgets;
