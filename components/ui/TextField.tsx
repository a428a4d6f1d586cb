import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';
import { defineStyles, useColors } from '@/contexts/ThemeContext';
import { countCharacters } from '@/lib/text/user-text';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS } from '@/theme/typography';
import { Column, Row } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  label: string;
  value: string;
  /** A sheet moves above the keyboard only for its own kind of input. */
  isInSheet?: boolean;
}

export function Input({ label, isInSheet, style, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const { SheetTextInput } = useRuntime().device;
  const InputComponent = isInSheet ? SheetTextInput : TextInput;
  return (
    <InputComponent
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      selectionColor={Platform.select({ ios: colors.accent })}
      {...props}
      style={[styles.input, style]}
    />
  );
}

/** Text past the limit is never cut off. The counter says how much to remove. */
export function LengthCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const count = countCharacters(text);
  return count > limit ? (
    <Text variant="label" role="alert">
      {t('common.overLimit', { count: count - limit, limit })}
    </Text>
  ) : (
    <Text variant="small" color="muted">{`${count}/${limit}`}</Text>
  );
}

interface TextFieldProps extends InputProps {
  errorMessage?: string;
  characterLimit?: number;
}

export function TextField({ errorMessage, characterLimit, ...props }: TextFieldProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row spread wrap gap="sm">
        <Text variant="label" color="muted" aria-hidden>
          {props.label}
        </Text>
        {characterLimit !== undefined && (
          <LengthCounter text={props.value} limit={characterLimit} />
        )}
      </Row>
      <Input style={props.multiline && styles.multiline} {...props} />
      {errorMessage ? <Notice message={errorMessage} /> : null}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  input: {
    minHeight: SIZES.button,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.fieldLine,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineColor: colors.accent,
  },
  multiline: { minHeight: 104, maxHeight: 160, verticalAlign: 'top' },
}));
