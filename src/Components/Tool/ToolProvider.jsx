import { createRef, useState } from 'react';

import { TOOL_CATALOG } from '@/catalog';
import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { useStores } from '@/hooks/useAppContext';
import { ToolContext } from '@/hooks/useToolContext';
import { useToolResult } from '@/hooks/useToolResult';
import { createEditorStore } from '@/stores/editorStore';
import { getToolStore } from '@/stores/toolStore';

/** Gives its subtree the stores and the accent of one tool. `toolId` must not change. */
export function ToolProvider({ toolId, children }) {
  const stores = useStores();
  const [context] = useState(() => ({
    toolId,
    toolStore: getToolStore(stores, toolId),
    editorStore: createEditorStore(),
    answerRef: createRef(),
  }));
  useToolResult(context.toolStore);

  return (
    <ThemeProvider moduleId={TOOL_CATALOG[toolId].moduleId}>
      <ToolContext value={context}>{children}</ToolContext>
    </ThemeProvider>
  );
}
