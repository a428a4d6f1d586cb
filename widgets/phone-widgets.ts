/* eslint-disable @typescript-eslint/no-require-imports -- Metro drops a `require` in the other platform's branch, and with it that platform's widget library. */
import { Platform } from 'react-native';
import type { WidgetPublisher } from '@/services/widgets/widget-publisher';

export const phoneWidgetPublisher: WidgetPublisher =
  Platform.OS === 'ios'
    ? require('./ios/publisher').iosWidgetPublisher
    : require('./android/publisher').androidWidgetPublisher;

/** The entry must call this at its top level: Android runs the task without mounting the app. */
export function registerWidgetTask(): void {
  if (Platform.OS === 'android') require('./android/publisher').registerAndroidWidgetTask();
}
