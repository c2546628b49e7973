import { useMemo, useState } from 'react';

import { Button } from '@/Components/Controls/Button';
import { FieldMessage } from '@/Components/Fields/FieldMessage';
import { BlankCellsRow } from '@/Components/Matrix/BlankCellsRow';
import { EigenvectorsCard } from '@/Components/Matrix/EigenvectorsCard';
import { MatrixGrid } from '@/Components/Matrix/MatrixGrid';
import { MatrixStepsSheet } from '@/Components/Matrix/MatrixStepsSheet';
import { MatrixToolbar } from '@/Components/Matrix/MatrixToolbar';
import { OperationTabs } from '@/Components/Matrix/OperationTabs';
import { DetailsCard } from '@/Components/Tool/DetailsCard';
import { ResultCard } from '@/Components/Tool/ResultCard';
import { SolutionSection } from '@/Components/Tool/SolutionSection';
import { ToolFrame } from '@/Components/Tool/ToolFrame';
import { useToolInput, useToolState } from '@/hooks/useToolContext';
import { getCellFields } from '@/tools/matrix/matrixInputs';

const MATRIX_PROMPT = 'Enter a number in every cell, or paste a matrix.';
const SYSTEM_PROMPT = 'Enter one equation in each row: A left of the bar, and b right of it.';

function ShowStepsButton({ onPress }) {
  const hasSolution = useToolState((state) => state.solution !== null);
  return hasSolution && <Button label="Show steps" icon="list" onPress={onPress} />;
}

export function MatrixView() {
  const [operation] = useToolInput('operation');
  const [matrixSize] = useToolInput('matrixSize');
  const [showsSteps, setShowsSteps] = useState(false);
  const fieldRows = useMemo(
    () => getCellFields({ operation, matrixSize }),
    [operation, matrixSize],
  );
  const fieldNames = useMemo(() => fieldRows.flat().map(({ name }) => name), [fieldRows]);

  return (
    <ToolFrame
      fieldNames={fieldNames}
      sheet={showsSteps && <MatrixStepsSheet onClose={() => setShowsSteps(false)} />}
    >
      <OperationTabs />
      <MatrixToolbar />
      <MatrixGrid fieldRows={fieldRows} />
      {['matrixSize', ...fieldNames, 'cells'].map((name) => (
        <FieldMessage key={name} name={name} />
      ))}
      <BlankCellsRow fieldNames={fieldNames} />
      <ResultCard prompt={operation === 'solve' ? SYSTEM_PROMPT : MATRIX_PROMPT} />
      <ShowStepsButton onPress={() => setShowsSteps(true)} />
      <SolutionSection component={EigenvectorsCard} />
      <SolutionSection component={DetailsCard} />
    </ToolFrame>
  );
}
