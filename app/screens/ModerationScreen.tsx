import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '@/components/account/MemberGate';
import { BanList } from '@/components/moderation/BanList';
import { ReportQueue } from '@/components/moderation/ReportQueue';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { StackScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const LISTS = ['queue', 'bans'] as const;

export function ModerationScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('queue');
  return (
    <StackScreen title={t('moderation.title')}>
      <MemberGate>
        <ListItemFrame>
          <SegmentedControl
            label={t('moderation.show')}
            options={LISTS}
            value={list}
            formatOption={(option) => t(`moderation.lists.${option}`)}
            onChange={setList}
          />
        </ListItemFrame>
        {list === 'queue' ? <ReportQueue /> : <BanList />}
      </MemberGate>
    </StackScreen>
  );
}
