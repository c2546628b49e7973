import { CalculusPlot } from '@/Components/Calculus/CalculusPlot';
import { FieldRow } from '@/Components/Fields/FieldRow';
import { InputTabs } from '@/Components/Fields/InputTabs';
import { AnswerCheckCard } from '@/Components/Tool/AnswerCheckCard';
import { ResultCard } from '@/Components/Tool/ResultCard';
import { SolutionSection } from '@/Components/Tool/SolutionSection';
import { StepsCard } from '@/Components/Tool/StepsCard';
import { ToolFrame } from '@/Components/Tool/ToolFrame';
import { useToolInput, useToolState } from '@/hooks/useToolContext';
import { formatSymbolName } from '@/typesetting/latex/latexHelpers';

const MODES = [
  {
    value: 'derivative',
    label: 'Derivative',
    prompt: 'Type a function. Add a point to get the slope and the tangent line there.',
    checkPrompt: 'Type your own derivative to see whether it is equivalent.',
    listPointFields: (x) => [
      { name: 'evaluationPoint', label: 'Point', latex: `\\text{at } ${x}_0` },
    ],
  },
  {
    value: 'integral',
    label: 'Integral',
    prompt: 'Type a function. Add both bounds to get a definite integral.',
    checkPrompt: 'Type your own antiderivative to see whether it is equivalent.',
    listPointFields: () => [
      { name: 'lowerBound', label: 'Lower bound', latex: '\\text{from } a' },
      { name: 'upperBound', label: 'Upper bound', latex: '\\text{to } b' },
    ],
  },
];

function useMode() {
  const [mode] = useToolInput('mode');
  return MODES.find(({ value }) => value === mode);
}

function CalculusSolution({ solution }) {
  const { checkPrompt } = useMode();
  return (
    <>
      {solution.plot && <CalculusPlot plot={solution.plot} />}
      <StepsCard solution={solution} />
      <AnswerCheckCard solution={solution} prompt={checkPrompt} />
    </>
  );
}

export function CalculusView() {
  const { prompt, listPointFields } = useMode();
  const variable = useToolState((state) => state.solution?.variableName ?? 'x');
  const x = formatSymbolName(variable);
  const functionField = {
    name: 'expression',
    label: 'Function',
    latex: `f(${x})`,
    keypad: 'expression',
    variable,
  };
  const pointFields = listPointFields(x);

  return (
    <ToolFrame fieldNames={[functionField, ...pointFields].map(({ name }) => name)}>
      <InputTabs name="mode" label="Operation" options={MODES} />
      <FieldRow fields={[functionField]} />
      <FieldRow fields={pointFields} />
      <ResultCard prompt={prompt} />
      <SolutionSection component={CalculusSolution} />
    </ToolFrame>
  );
}
