import type { DatePickerProps } from '@/adapters';
import { Sheet } from '@/components/sheet';
import { useTheme } from '@/theme';

export function DatePicker({ title, value, min, max, onPick, onClose }: DatePickerProps) {
  const { scheme, colors, radius, space, touch, font } = useTheme();
  const { fontFamily, fontSize } = font('lead');
  return (
    <Sheet open title={title} onClose={onClose}>
      <input
        type="date"
        required
        aria-label={title}
        defaultValue={value}
        min={min}
        max={max}
        onChange={({ target }) => {
          if (!target.validity.valid) return;
          onPick(target.value);
          onClose();
        }}
        style={{
          minHeight: touch,
          paddingInline: space.md,
          border: `1px solid ${colors.edge}`,
          borderRadius: radius.control,
          background: colors.card,
          color: colors.heading,
          colorScheme: scheme,
          fontFamily,
          fontSize,
        }}
      />
    </Sheet>
  );
}
