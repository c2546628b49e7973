import { FieldMessage } from '@/Components/Fields/FieldMessage';
import { ListField } from '@/Components/Fields/ListField';
import { PasteChip } from '@/Components/Fields/PasteChip';
import { useLoadInputs } from '@/hooks/useLoadInputs';
import { useToolContext } from '@/hooks/useToolContext';

export function TermsField() {
  const { toolId, toolStore, editorStore } = useToolContext();
  const loadInputs = useLoadInputs();

  function replaceTerms(termsText) {
    editorStore.getState().stopEditing();
    loadInputs(toolId, { ...toolStore.getState().inputs, termsText });
  }

  return (
    <>
      <ListField
        name="termsText"
        label="Terms"
        placeholder="Such as 2, 3, 5, 7"
        actions={<PasteChip onPaste={replaceTerms} />}
        onLongPaste={replaceTerms}
      />
      <FieldMessage name="termsText" />
    </>
  );
}
