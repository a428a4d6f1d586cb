import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { RadioRow } from '@/components/ui/ListRow';
import { Sheet, useCloseSheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { SLEEP_TIMERS } from '@/lib/settings/preferences';

function SleepTimerList() {
  const { t } = useTranslation();
  const { listen } = useRuntime();
  const closeSheet = useCloseSheet();
  const [selectedTimer] = useDeviceState('sleepTimer');
  return (
    <Column role="radiogroup">
      {SLEEP_TIMERS.map((timer) => (
        <RadioRow
          key={timer}
          label={t(`listen.timers.${timer}`)}
          isSelected={timer === selectedTimer}
          onPress={() => {
            listen.setSleepTimer(timer);
            closeSheet();
          }}
        />
      ))}
    </Column>
  );
}

export function SleepTimerSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('listen.sleepTimer')} onClose={onClose}>
      <SleepTimerList />
    </Sheet>
  );
}
