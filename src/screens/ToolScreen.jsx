import { ToolProvider } from '@/Components/Tool/ToolProvider';
import { TOOL_VIEWS } from '@/Components/Tool/toolViews';

export function ToolScreen({ route }) {
  const { toolId } = route.params;
  const ToolView = TOOL_VIEWS[toolId];
  return (
    <ToolProvider key={toolId} toolId={toolId}>
      <ToolView />
    </ToolProvider>
  );
}
