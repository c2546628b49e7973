import { useState } from 'react';

import { Button } from '@/Components/Controls/Button';
import { Dialog } from '@/Components/Overlays/Dialog';
import { useSaveCalculation } from '@/hooks/useSaveCalculation';

export function SaveButton(buttonProps) {
  const { isSaved, reopenedRecord, saveInputs } = useSaveCalculation();
  const [isAsking, setIsAsking] = useState(false);
  if (isSaved) return <Button label="Saved" icon="check" tone="tinted" {...buttonProps} />;

  return (
    <>
      <Button
        label="Save"
        icon="bookmark"
        tone="accent"
        onPress={() => (reopenedRecord ? setIsAsking(true) : saveInputs())}
        {...buttonProps}
      />
      {isAsking && (
        <Dialog
          title="Save your changes"
          message={`You opened “${reopenedRecord.title}” and changed it. Update it, or keep it and save a new item?`}
          actions={[
            { label: 'Update', tone: 'accent', onPress: () => saveInputs(reopenedRecord) },
            { label: 'Save as new', onPress: () => saveInputs() },
          ]}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
