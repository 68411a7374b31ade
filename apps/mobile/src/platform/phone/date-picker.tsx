import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { DAY, IST_ZONE, istDate, istMidnight } from '@urjapath/domain/time';
import type { DatePickerProps } from '@/adapters/device';
import { Sheet } from '@/components/sheet';
import { useTheme } from '@/theme';

const noonOf = (date: string) => new Date(istMidnight(date) + DAY / 2);

/** Android has a dialog of its own. iOS has only a calendar, which goes in a sheet. */
export function DatePicker(props: DatePickerProps) {
  const { scheme, tones } = useTheme();
  // Android's dialog jumps back to `value` whenever it is given new handlers.
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const onDismiss = useCallback(() => latest.current.onClose(), []);
  const onValueChange = useCallback((_event: unknown, date: Date) => {
    latest.current.onPick(istDate(date.getTime()));
    latest.current.onClose();
  }, []);

  const picker = {
    value: noonOf(props.value),
    minimumDate: noonOf(props.min),
    maximumDate: noonOf(props.max),
    timeZoneName: IST_ZONE,
    onValueChange,
    onDismiss,
  };
  if (Platform.OS === 'android') return <DateTimePicker mode="date" {...picker} />;
  return (
    <Sheet open title={props.title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant={scheme}
        accentColor={tones.green.ink}
        {...picker}
      />
    </Sheet>
  );
}
