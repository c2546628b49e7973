import { ParabolaPlot } from '@/Components/Factor/ParabolaPlot';
import { FieldRow } from '@/Components/Fields/FieldRow';
import { InputTabs } from '@/Components/Fields/InputTabs';
import { AnswerCheckCard } from '@/Components/Tool/AnswerCheckCard';
import { ResultCard } from '@/Components/Tool/ResultCard';
import { SolutionSection } from '@/Components/Tool/SolutionSection';
import { StepsCard } from '@/Components/Tool/StepsCard';
import { ToolFrame } from '@/Components/Tool/ToolFrame';
import { useToolInput } from '@/hooks/useToolContext';

const MODES = [
  {
    value: 'coefficients',
    label: 'Coefficients',
    prompt: 'Enter a, b and c from ax² + bx + c.',
    fields: ['a', 'b', 'c'].map((name) => ({ name, label: name, latex: name })),
  },
  {
    value: 'expression',
    label: 'Expression',
    prompt: 'Type a quadratic expression or equation.',
    fields: [
      {
        name: 'expression',
        label: 'Quadratic expression',
        keypad: 'expression',
        placeholder: 'ax² + bx + c',
      },
    ],
  },
];

function FactorSolution({ solution }) {
  return (
    <>
      <ParabolaPlot solution={solution} />
      <StepsCard solution={solution} />
      <AnswerCheckCard
        solution={solution}
        prompt="Type your own factorization to see whether it is right and complete."
      />
    </>
  );
}

export function FactorView() {
  const [mode] = useToolInput('mode');
  const { prompt, fields } = MODES.find(({ value }) => value === mode);

  return (
    <ToolFrame fieldNames={fields.map(({ name }) => name)}>
      <InputTabs name="mode" label="Input form" options={MODES} />
      <FieldRow fields={fields} />
      <ResultCard prompt={prompt} />
      <SolutionSection component={FactorSolution} />
    </ToolFrame>
  );
}
