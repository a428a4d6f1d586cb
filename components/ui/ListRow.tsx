import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function ListRow({ label, detail, icon, trailingIcon, ...props }: ListRowProps) {
  return (
    <Touchable aria-label={detail ? `${label}, ${detail}` : label} {...props} style={styles.row}>
      {icon && <Icon name={icon} color="accent" />}
      <Column fill>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailingIcon && <Icon name={trailingIcon} color="muted" size={SIZES.smallIcon} />}
    </Touchable>
  );
}

/** A row that opens another screen or a sheet. */
export function LinkRow(props: ListRowProps) {
  return <ListRow trailingIcon="chevron-forward" {...props} />;
}

export function RadioRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
