import { TOOL_CATALOG } from '@/catalog';
import { IconButton } from '@/Components/Controls/IconButton';
import { ScreenHeader } from '@/Components/Controls/ScreenHeader';
import { useLoadInputs } from '@/hooks/useLoadInputs';
import { useToolContext } from '@/hooks/useToolContext';
import { getTool } from '@/tools/toolRegistry';

export function ToolHeader({ onExamplesPress }) {
  const { toolId, toolStore, editorStore } = useToolContext();
  const loadInputs = useLoadInputs();

  function clearInputs() {
    const { inputs } = toolStore.getState();
    const keptEntries = getTool(toolId).inputsKeptOnClear.map((name) => [name, inputs[name]]);
    editorStore.getState().stopEditing();
    loadInputs(toolId, Object.fromEntries(keptEntries), { undoMessage: 'Cleared' });
  }

  return (
    <ScreenHeader title={TOOL_CATALOG[toolId].title}>
      <IconButton icon="book-open" label="Examples" onPress={onExamplesPress} />
      <IconButton icon="rotate-ccw" label="Clear" onPress={clearInputs} />
    </ScreenHeader>
  );
}
