import { CalculusView } from '@/Components/Calculus/CalculusView';
import { DataView } from '@/Components/Data/DataView';
import { FactorView } from '@/Components/Factor/FactorView';
import { GraphView } from '@/Components/Graph/GraphView';
import { MatrixView } from '@/Components/Matrix/MatrixView';
import { SequenceView } from '@/Components/Sequence/SequenceView';
import { VectorView } from '@/Components/Vector/VectorView';

export const TOOL_VIEWS = {
  factor: FactorView,
  graph: GraphView,
  sequence: SequenceView,
  vector: VectorView,
  matrix: MatrixView,
  calculus: CalculusView,
  data: DataView,
};
