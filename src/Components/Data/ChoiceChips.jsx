import { AppText } from '@/Components/Controls/AppText';
import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { useChooseInput } from '@/Components/Data/useChooseInput';

/** Chips that set input `name`. `value` is the option in use, chosen or inferred. */
export function ChoiceChips({ name, label, options, value }) {
  const chooseValue = useChooseInput(name);
  return (
    <ChipRow label={label}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => chooseValue(option.value)}
        />
      ))}
    </ChipRow>
  );
}
