import { Card } from '@/Components/Controls/Card';
import { StepList } from '@/Components/Tool/StepList';
import { CARD_INSET } from '@/theme/dimensions';

export function StepsCard({ solution }) {
  return (
    <Card title="Steps">
      <StepList explanation={solution.explanation} inset={CARD_INSET} />
    </Card>
  );
}
