import { Chip, ChipRow } from '@/components/chips';
import { FieldFrame, type FieldWords } from '@/components/field-frame';

interface Props<Value> extends FieldWords {
  options: readonly Value[];
  nameOf: (option: Value) => string;
  chosen: readonly (Value | null)[];
  onPress: (option: Value) => void;
}

export function ChipField<Value extends string>({
  options,
  nameOf,
  chosen,
  onPress,
  ...words
}: Props<Value>) {
  return (
    <FieldFrame {...words}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option}
            label={nameOf(option)}
            selected={chosen.includes(option)}
            onPress={() => onPress(option)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
