import { useEffect, useState } from 'react';

import { findNextPage, findPreviousPage } from '@/Components/Fields/textPages';
import { useEditorState, useToolContext, useToolState } from '@/hooks/useToolContext';

/** Edits the long text of `field` one `page` at a time. `page` is null outside such an edit. */
export function usePagedEditing(field) {
  const { toolStore, editorStore } = useToolContext();
  const [page, setPage] = useState(null);
  const isActive = useEditorState(({ activeField }) => activeField?.name === field.name);
  const isPageOutOfRange = useToolState(
    ({ inputs }) =>
      page !== null && page.prefixLength + page.suffixLength > inputs[field.name].length,
  );
  if (page && (!isActive || isPageOutOfRange)) setPage(null);

  useEffect(() => {
    if (page) editorStore.getState().getActiveHandle()?.selectRange(0, 0);
  }, [editorStore, page]);

  const getText = () => toolStore.getState().inputs[field.name];
  return {
    isActive,
    page,
    editFirstPage() {
      editorStore.getState().startEditing(field);
      setPage(findNextPage(getText()));
    },
    showNextPage: () => setPage(findNextPage(getText(), page)),
    showPreviousPage: () => setPage(findPreviousPage(getText(), page)),
  };
}
