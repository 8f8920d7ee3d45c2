import {Chip} from '../../../components/Chip';
import {ChipGroup} from '../../../components/ChipGroup';

interface FilterChipsProps<Value> {
  options: Value[];
  value: Value | undefined;
  getLabel: (option: Value) => string;
  /** Called with undefined when the selected chip is pressed. */
  onChange: (value: Value | undefined) => void;
}

export const FilterChips = <Value extends string>({
  options,
  value,
  getLabel,
  onChange,
}: FilterChipsProps<Value>) => (
  <ChipGroup>
    {options.map(option => (
      <Chip
        key={option}
        role="checkbox"
        label={getLabel(option)}
        isSelected={option === value}
        onPress={() => onChange(option === value ? undefined : option)}
      />
    ))}
  </ChipGroup>
);
