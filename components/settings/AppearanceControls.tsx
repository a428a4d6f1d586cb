import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { TEXT_SIZES, THEME_PREFERENCES } from '@/lib/settings/preferences';

export function AppearanceControls() {
  const { t } = useTranslation();
  const [textSize, setTextSize] = useDeviceState('textSize');
  const [theme, setTheme] = useDeviceState('theme');
  return (
    <>
      <SegmentedControl
        label={t('settings.textSize')}
        options={TEXT_SIZES}
        value={textSize}
        formatOption={String}
        onChange={setTextSize}
      />
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_PREFERENCES}
        value={theme}
        formatOption={(option) => t(`settings.themes.${option}`)}
        onChange={setTheme}
      />
    </>
  );
}
