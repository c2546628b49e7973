import { Sheet } from '@/Components/Overlays/Sheet';
import { SolutionSection } from '@/Components/Tool/SolutionSection';
import { StepList } from '@/Components/Tool/StepList';
import { useToolState } from '@/hooks/useToolContext';

function SolutionSteps({ solution }) {
  return <StepList explanation={solution.explanation} />;
}

export function MatrixStepsSheet({ onClose }) {
  const title = useToolState((state) => state.solution?.stepsTitle);
  return (
    <Sheet title={title} onClose={onClose}>
      <SolutionSection component={SolutionSteps} />
    </Sheet>
  );
}
