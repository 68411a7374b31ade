import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { FieldFrame, type FieldWords } from './field-frame';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

export interface FieldProps extends FieldWords, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Fixed text around the value, such as "+91" or "kWh". */
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  /** Big figures, for the one amount that a screen asks for. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  icon,
  prefix,
  suffix,
  trailing,
  large,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const variant = large ? 'hero' : 'lead';
  const { fontFamily, fontSize } = theme.font(variant);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} color="quiet" />}
        {!!prefix && (
          <Text variant={variant} color="quiet" style={styles.affix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={theme.colors.quiet}
          keyboardAppearance={theme.scheme}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }, input.multiline && styles.multiline]}
          {...input}
        />
        {!!suffix && (
          <Text color="quiet" style={styles.affix}>
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <Tappable
            aria-label={t(revealed ? 'components.hidePassword' : 'components.showPassword')}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          >
            <Icon name={revealed ? 'eye-off-outline' : 'eye-outline'} color="quiet" />
          </Tappable>
        )}
        {trailing}
      </Row>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, touch }) => ({
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: tones.green.ink,
    outlineColor: tones.green.ink,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: tones.red.ink, outlineColor: tones.red.ink },
  // The box shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch,
    paddingVertical: space.sm,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  affix: { flexShrink: 0 },
  reveal: { alignItems: 'center', marginRight: -space.md },
}));
