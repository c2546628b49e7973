import { Note } from '@/Components/Controls/Note';
import { InputTabs } from '@/Components/Fields/InputTabs';
import { DetailsCard } from '@/Components/Tool/DetailsCard';
import { ResultCard } from '@/Components/Tool/ResultCard';
import { SolutionSection } from '@/Components/Tool/SolutionSection';
import { StepsCard } from '@/Components/Tool/StepsCard';
import { ToolFrame } from '@/Components/Tool/ToolFrame';
import { PlanePlot } from '@/Components/Vector/PlanePlot';
import { SpacePlot } from '@/Components/Vector/SpacePlot';
import { VectorFields, listComponentFields } from '@/Components/Vector/VectorFields';
import { useToolInput } from '@/hooks/useToolContext';
import { VECTOR_NAMES } from '@/tools/vector/parseVectorInputs';

const DIMENSIONS = [
  { value: 2, label: '2D' },
  { value: 3, label: '3D' },
];

function VectorSolution({ solution }) {
  const { drawing, result } = solution;
  return (
    <>
      {drawing.dimension === 2 ? (
        <PlanePlot drawing={drawing} result={result} />
      ) : (
        <SpacePlot drawing={drawing} />
      )}
      {drawing.scaleNote !== '' && <Note text={drawing.scaleNote} />}
      <DetailsCard solution={solution} />
      <StepsCard solution={solution} />
    </>
  );
}

export function VectorView() {
  const [dimension] = useToolInput('dimension');
  const fields = VECTOR_NAMES.flatMap((vectorName) => listComponentFields(vectorName, dimension));

  return (
    <ToolFrame fieldNames={fields.map(({ name }) => name)}>
      <InputTabs name="dimension" label="Dimension" options={DIMENSIONS} />
      {VECTOR_NAMES.map((vectorName) => (
        <VectorFields key={vectorName} vectorName={vectorName} dimension={dimension} />
      ))}
      <ResultCard prompt="Enter the components of u and v." />
      <SolutionSection component={VectorSolution} />
    </ToolFrame>
  );
}
