import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';

/** A radio group with one chip for each `{ value, label }` of `options`, after any `children`. */
export function ChipGroup({ options, value, onChange, children, ...chipRowProps }) {
  return (
    <ChipRow {...chipRowProps}>
      {children}
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
