import { SegmentedControl } from '@/Components/Controls/SegmentedControl';
import { useToolInput } from '@/hooks/useToolContext';
import { showToast } from '@/services/toasts';
import { getMatrixSizes } from '@/tools/matrix/matrixInputs';

const OPERATIONS = [
  { value: 'determinant', label: 'Determinant' },
  { value: 'inverse', label: 'Inverse' },
  { value: 'eigenvalues', label: 'Eigenvalues' },
  { value: 'solve', label: 'Ax = b' },
];

export function OperationTabs() {
  const [operation, setOperation] = useToolInput('operation');
  const [matrixSize, setMatrixSize] = useToolInput('matrixSize');

  function selectOperation(nextOperation) {
    setOperation(nextOperation);
    const maxSize = Math.max(...getMatrixSizes(nextOperation));
    if (matrixSize <= maxSize) return;
    setMatrixSize(maxSize);
    showToast('info', `Eigenvalues go up to ${maxSize} × ${maxSize}. Your other cells are kept.`);
  }

  return (
    <SegmentedControl
      label="Operation"
      options={OPERATIONS}
      value={operation}
      onChange={selectOperation}
    />
  );
}
