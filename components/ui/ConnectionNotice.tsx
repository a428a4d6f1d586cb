import { useTranslation } from 'react-i18next';
import { defineStyles } from '@/contexts/ThemeContext';
import { SIZES, SPACING } from '@/theme/tokens';
import { BAR_MAX_FONT_SCALE } from '@/theme/typography';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Sits below a list, where appearing does not move what is being read. */
export function ConnectionNotice({
  message,
  onRefresh,
}: {
  message: string;
  onRefresh(): unknown;
}) {
  const { t } = useTranslation();
  return (
    <Row role="status" gap="sm" style={useStyles().notice}>
      <Icon name="cloud-offline-outline" color="muted" size={SIZES.smallIcon} />
      <Column fill>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {message}
        </Text>
      </Column>
      <TextButton label={t('common.refresh')} onPress={() => onRefresh()} />
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  notice: { paddingHorizontal: SPACING.xl, borderTopWidth: 1, borderTopColor: colors.line },
}));
