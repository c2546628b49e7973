import { Chip } from '@/Components/Controls/Chip';
import { useImportValues } from '@/Components/Data/useImportValues';
import { ListField } from '@/Components/Fields/ListField';
import { PasteChip } from '@/Components/Fields/PasteChip';
import { useToolState } from '@/hooks/useToolContext';
import { formatGroupedInteger } from '@/tools/shared/formatGroupedInteger';

/** While `isAsking` about commas the text is not at fault, so the field does not turn red. */
export function ValuesField({ isAsking }) {
  const valueCount = useToolState(({ outcome }) => outcome.feedback?.valueCount ?? 0);
  const { replaceValues, openFile } = useImportValues();

  return (
    <ListField
      name="valuesText"
      label="Values"
      caption={valueCount > 0 ? `Values · ${formatGroupedInteger(valueCount)}\u00a0read` : 'Values'}
      placeholder="Type or paste numbers"
      actions={
        <>
          <PasteChip onPaste={replaceValues} />
          <Chip icon="file-text" label="File" aria-label="Open a file" onPress={openFile} />
        </>
      }
      hidesError={isAsking}
      onLongPaste={replaceValues}
    />
  );
}
