import { Field } from '@/Components/Fields/Field';
import { FieldRow } from '@/Components/Fields/FieldRow';
import { useFontScale } from '@/hooks/useFontScale';
import { useToolState } from '@/hooks/useToolContext';
import { MAX_TITLE_LENGTH } from '@/services/storage/recordSchemas';

const MAX_UNIT_LENGTH = 20;
const MIN_REFERENCE_WIDTH = 160;
const MIN_UNIT_WIDTH = 116;

/** Returns what the values themselves state for the blank field `name`. */
function useImpliedInput(name) {
  return useToolState(({ outcome }) => outcome.feedback?.impliedInputs[name]);
}

export function NameField() {
  return (
    <Field
      name="name"
      label="Name"
      caption="Name"
      keypad="system"
      autoCapitalize="sentences"
      maxLength={MAX_TITLE_LENGTH}
      placeholder={useImpliedInput('name')}
    />
  );
}

export function ReferenceAndUnitFields() {
  const fontScale = useFontScale();
  const referenceField = {
    name: 'referenceValue',
    label: 'Reference',
    caption: 'Reference',
    placeholder: useImpliedInput('referenceValue'),
    style: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_REFERENCE_WIDTH * fontScale },
  };
  const unitField = {
    name: 'unit',
    label: 'Unit',
    caption: 'Unit',
    keypad: 'system',
    maxLength: MAX_UNIT_LENGTH,
    placeholder: useImpliedInput('unit'),
    style: { flexGrow: 1, flexBasis: MIN_UNIT_WIDTH * fontScale },
  };
  return <FieldRow fields={[referenceField, unitField]} />;
}
