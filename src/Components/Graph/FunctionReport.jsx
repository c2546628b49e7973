import { useContext } from 'react';

import { Card } from '@/Components/Controls/Card';
import { Note } from '@/Components/Controls/Note';
import { SelectedColorContext } from '@/Components/Graph/useFunctionList';
import { FactList } from '@/Components/Tool/FactList';
import { StepsCard } from '@/Components/Tool/StepsCard';

/** The trend text and the steps of the selected function. */
export function FunctionReport({ solution }) {
  const selectedColor = useContext(SelectedColorContext);
  const section = solution.answer.sections.find(({ color }) => color === selectedColor);
  if (!section) return null;

  return (
    <>
      <Card>
        <FactList facts={section.facts} />
        {section.notes.map((note) => (
          <Note key={note} text={note} />
        ))}
      </Card>
      <StepsCard solution={{ explanation: { steps: section.steps } }} />
    </>
  );
}
