import { parseOneTimeCode, toAsciiDigits } from '@urjapath/domain/input';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { makeStyles } from '@/theme';
import { FieldFrame, type FieldWords } from './field-frame';
import { Row, Stack } from './stack';
import { Text } from './text';

const LENGTH = 6;

interface Props extends FieldWords {
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
}

/** Six boxes over one real input, so that pasting and the phone's code autofill both work. */
export function CodeField({ value, onChange, onComplete, autoFocus, ...words }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(value.length, LENGTH - 1) : null;

  function change(text: string) {
    const code = parseOneTimeCode(text) ?? toAsciiDigits(text).replace(/\D/g, '').slice(0, LENGTH);
    onChange(code);
    if (code.length === LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <FieldFrame {...words}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: LENGTH }, (_, index) => (
            <Stack
              key={index}
              center
              grow
              style={[
                styles.box,
                !!words.error && styles.wrong,
                index === cursor && styles.current,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </Stack>
          ))}
        </Row>
        <TextInput
          aria-label={words.label}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, tones, radius }) => ({
  box: {
    minHeight: 56,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  current: { borderWidth: 2, borderColor: tones.green.ink },
  wrong: { borderColor: tones.red.ink },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent' },
}));
