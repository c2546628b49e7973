import { AppText } from '@/Components/Controls/AppText';
import { ChipGroup } from '@/Components/Controls/ChipGroup';
import { useChooseInput } from '@/Components/Data/useChooseInput';

/** Chips that set input `name`. `value` is the option in use, chosen or inferred. */
export function ChoiceChips({ name, label, options, value }) {
  const chooseValue = useChooseInput(name);
  return (
    <ChipGroup label={label} options={options} value={value} onChange={chooseValue}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </ChipGroup>
  );
}
