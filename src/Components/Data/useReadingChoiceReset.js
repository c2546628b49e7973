import { useEffect } from 'react';

import { useToolContext } from '@/hooks/useToolContext';

const CHOICE_NAMES = ['commaRole', 'column'];

/** An edit in one position leaves the first or the last third of a text as it was. */
function isReplacement(previousText, text) {
  const thirdLength = Math.ceil(previousText.length / 3);
  return (
    !text.startsWith(previousText.slice(0, thirdLength)) &&
    !text.endsWith(previousText.slice(-thirdLength))
  );
}

/** Forgets the chosen comma reading and column when other data replaces the values. */
export function useReadingChoiceReset() {
  const { toolStore } = useToolContext();

  useEffect(
    () =>
      toolStore.subscribe(({ inputs, hasEdits, setInput }, { inputs: previousInputs }) => {
        // An example, a saved record and Undo bring their own choices.
        const areChoicesInherited =
          hasEdits && CHOICE_NAMES.every((name) => inputs[name] === previousInputs[name]);
        const isTextChanged = inputs.valuesText !== previousInputs.valuesText;
        if (
          areChoicesInherited &&
          isTextChanged &&
          isReplacement(previousInputs.valuesText, inputs.valuesText)
        ) {
          CHOICE_NAMES.forEach((name) => setInput(name, 'auto'));
        }
      }),
    [toolStore],
  );
}
