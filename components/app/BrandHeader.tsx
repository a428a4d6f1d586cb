import { Image, StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/theme/tokens';

const FLAME = require('@/assets/images/flame.png');

export function BrandHeader({ title, message }: { title: string; message: string }) {
  return (
    <Row gap="sm" style={styles.header}>
      <Image source={FLAME} aria-hidden style={styles.flame} />
      <Column fill>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
  flame: { width: SIZES.header, height: SIZES.header },
});
