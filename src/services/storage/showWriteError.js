import { StorageFullError } from '@/services/storage/createJsonStorage';
import { showToast } from '@/services/toasts';

export function showWriteError(error) {
  const message =
    error instanceof StorageFullError
      ? 'Storage is full. Delete some saved items, large data sets first, and try again.'
      : "Couldn't save; try again";
  showToast('error', message);
}
