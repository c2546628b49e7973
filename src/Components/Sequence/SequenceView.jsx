import { ChipGroup } from '@/Components/Controls/ChipGroup';
import { FieldRow } from '@/Components/Fields/FieldRow';
import { InputTabs } from '@/Components/Fields/InputTabs';
import { TermsCard } from '@/Components/Sequence/TermsCard';
import { TermsField } from '@/Components/Sequence/TermsField';
import { ResultCard } from '@/Components/Tool/ResultCard';
import { SolutionSection } from '@/Components/Tool/SolutionSection';
import { StepsCard } from '@/Components/Tool/StepsCard';
import { ToolFrame } from '@/Components/Tool/ToolFrame';
import { useToolInput } from '@/hooks/useToolContext';

const MODES = [
  { value: 'arithmetic', label: 'Arithmetic' },
  { value: 'geometric', label: 'Geometric' },
  { value: 'custom', label: 'Custom' },
];

const CUSTOM_FORMS = [
  { value: 'list', label: 'List of terms' },
  { value: 'formula', label: 'Formula' },
];

const FIRST_TERM_FIELD = { name: 'firstTerm', label: 'First term', latex: 'a_1' };
const TERM_COUNT_FIELD = { name: 'termCount', label: 'Number of terms', latex: 'n' };

const FORMS = {
  arithmetic: {
    prompt: 'Enter the first term, the common difference and the number of terms.',
    fieldRows: [
      [
        FIRST_TERM_FIELD,
        { name: 'commonDifference', label: 'Common difference', latex: 'd' },
        TERM_COUNT_FIELD,
      ],
    ],
  },
  geometric: {
    prompt: 'Enter the first term, the common ratio and the number of terms.',
    fieldRows: [
      [
        FIRST_TERM_FIELD,
        { name: 'commonRatio', label: 'Common ratio', latex: 'r' },
        TERM_COUNT_FIELD,
      ],
    ],
  },
  list: {
    prompt: 'Type or paste the terms, with commas between them.',
    fieldRows: [],
  },
  formula: {
    prompt: 'Type a formula for term k, then the first and last value of k.',
    fieldRows: [
      [
        {
          name: 'termFormula',
          label: 'Term formula',
          latex: '\\Sigma',
          keypad: 'expression',
          variable: 'k',
          placeholder: 'A formula, such as k²',
        },
      ],
      [
        { name: 'firstIndex', label: 'First index', latex: '\\text{from}' },
        { name: 'lastIndex', label: 'Last index', latex: '\\text{to}' },
      ],
    ],
  },
};

export function SequenceView() {
  const [mode] = useToolInput('mode');
  const [customForm, setCustomForm] = useToolInput('customForm');
  const formName = mode === 'custom' ? customForm : mode;
  const { prompt, fieldRows } = FORMS[formName];

  return (
    <ToolFrame fieldNames={fieldRows.flat().map(({ name }) => name)}>
      <InputTabs name="mode" label="Sequence type" options={MODES} />
      {mode === 'custom' && (
        <ChipGroup
          label="Custom sequence form"
          options={CUSTOM_FORMS}
          value={customForm}
          onChange={setCustomForm}
        />
      )}
      {formName === 'list' && <TermsField />}
      {fieldRows.map((fields) => (
        <FieldRow key={fields[0].name} fields={fields} />
      ))}
      <ResultCard prompt={prompt} />
      <SolutionSection component={TermsCard} />
      <SolutionSection component={StepsCard} />
    </ToolFrame>
  );
}
