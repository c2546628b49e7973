import { SegmentedControl } from '@/Components/Controls/SegmentedControl';
import { useToolInput } from '@/hooks/useToolContext';

/** A SegmentedControl for the tool input at path `name`. */
export function InputTabs({ name, label, options }) {
  const [value, setValue] = useToolInput(name);
  return <SegmentedControl label={label} options={options} value={value} onChange={setValue} />;
}
