import { useCallback, useState } from 'react';

import { Screen } from '@/Components/Controls/Screen';
import { ScreenHeader } from '@/Components/Controls/ScreenHeader';
import { Dialog } from '@/Components/Overlays/Dialog';
import { RenameDialog } from '@/Components/Saved/RenameDialog';
import { SavedContent } from '@/Components/Saved/SavedContent';
import { useStores } from '@/hooks/useAppContext';
import { useLoadInputs } from '@/hooks/useLoadInputs';
import { showWriteError } from '@/services/storage/showWriteError';
import { showToast } from '@/services/toasts';

export function SavedScreen({ navigation }) {
  const { readInputs, renameCalculation, deleteCalculation } = useStores().savedStore.getState();
  const loadInputs = useLoadInputs();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const handleAction = useCallback(
    async (action, calculation) => {
      if (action !== 'open') {
        setDialog({ action, id: calculation.id, title: calculation.title });
        return;
      }
      try {
        loadInputs(calculation.tool, await readInputs(calculation), { savedId: calculation.id });
        navigation.navigate('Tool', { toolId: calculation.tool });
      } catch {
        showToast('error', "Couldn't open this item; try again");
      }
    },
    [loadInputs, readInputs, navigation],
  );

  function confirmDeletion() {
    deleteCalculation(dialog.id).catch(() => showToast('error', "Couldn't delete; try again"));
  }

  return (
    <Screen>
      <ScreenHeader title="Saved" />
      <SavedContent onAction={handleAction} />
      {dialog?.action === 'rename' && (
        <RenameDialog
          initialTitle={dialog.title}
          onRename={(title) => renameCalculation(dialog.id, title).catch(showWriteError)}
          onClose={closeDialog}
        />
      )}
      {dialog?.action === 'delete' && (
        <Dialog
          title={`Delete “${dialog.title}”?`}
          message="This can't be undone."
          actions={[
            { label: 'Delete', icon: 'trash-2', tone: 'destructive', onPress: confirmDeletion },
          ]}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
