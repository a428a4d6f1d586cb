import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PACES, type Pace } from '@/lib/streak/pace';

export function PaceControl({ pace, onChange }: { pace: Pace; onChange(pace: Pace): void }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('settings.pace')}
      options={PACES}
      value={pace}
      formatOption={(option) => t('settings.paceDays', { pace: option })}
      onChange={onChange}
    />
  );
}
