import { TOOL_CATALOG } from '@/catalog';
import { IconButton } from '@/Components/Controls/IconButton';
import { ScreenHeader } from '@/Components/Controls/ScreenHeader';
import { useLoadInputs } from '@/hooks/useLoadInputs';
import { useToolContext } from '@/hooks/useToolContext';
import { getClearedInputs } from '@/stores/toolStore';

export function ToolHeader({ onExamplesPress }) {
  const { toolId, toolStore, editorStore } = useToolContext();
  const loadInputs = useLoadInputs();

  function clearInputs() {
    const { inputs } = toolStore.getState();
    editorStore.getState().stopEditing();
    loadInputs(toolId, getClearedInputs(toolId, inputs), { undoMessage: 'Cleared' });
  }

  return (
    <ScreenHeader title={TOOL_CATALOG[toolId].title}>
      <IconButton icon="book-open" label="Examples" onPress={onExamplesPress} />
      <IconButton icon="rotate-ccw" label="Clear" onPress={clearInputs} />
    </ScreenHeader>
  );
}
