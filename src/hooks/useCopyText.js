import { useServices } from '@/hooks/useAppContext';
import { showToast } from '@/services/toasts';

export function useCopyText() {
  const { clipboard } = useServices();
  return (text) =>
    clipboard.setText(text).then(
      () => showToast('success', 'Copied'),
      () => showToast('error', "Couldn't copy; try again"),
    );
}
