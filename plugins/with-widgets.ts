import {
  AndroidConfig,
  type ConfigPlugin,
  withEntitlementsPlist,
  withPlugins,
  withStringsXml,
} from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import type { Language } from '@/lib/text/language';

interface Catalog {
  today: { dailyVerse: string };
  widget: { description: string };
}

interface WidgetOptions {
  name: string;
  catalogs: Record<Language, Catalog>;
}

/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60_000;

/** expo-widgets always adds this entitlement, which only Live Activities use. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

function buildAndroidStrings({ today, widget }: Catalog) {
  return { widget_label: today.dailyVerse, widget_description: widget.description };
}

/** Translates the widget's entry in Android's widget picker. */
const withAndroidStrings: ConfigPlugin<WidgetOptions['catalogs']> = (config, catalogs) => {
  for (const [language, catalog] of Object.entries(catalogs)) {
    config.locales = { ...config.locales, [language]: { android: buildAndroidStrings(catalog) } };
  }
  return withStringsXml(config, (modConfig) => {
    const defaultItems = Object.entries(buildAndroidStrings(catalogs.en)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value })
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(defaultItems, modConfig.modResults);
    return modConfig;
  });
};

const withWidgets: ConfigPlugin<WidgetOptions> = (config, { name, catalogs }) => {
  const displayName = catalogs.en.today.dailyVerse;
  const { description } = catalogs.en.widget;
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
        label: '@string/widget_label',
        description: '@string/widget_description',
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
    [withAndroidStrings, catalogs],
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', androidOptions],
  ]);
};

export default withWidgets;
