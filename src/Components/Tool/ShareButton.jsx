import { Button } from '@/Components/Controls/Button';
import { useServices } from '@/hooks/useAppContext';
import { useToolContext } from '@/hooks/useToolContext';
import { truncateTitle } from '@/services/storage/recordSchemas';
import { showToast } from '@/services/toasts';

/** Shares the text that `formatBody` makes from the solution of the current inputs. */
export function ShareButton({ formatBody, ...buttonProps }) {
  const { shareText } = useServices();
  const { toolStore } = useToolContext();

  async function shareSolution() {
    const outcome = toolStore.getState().evaluateInputs();
    if (outcome.status !== 'solved') return;
    try {
      await shareText(truncateTitle(outcome.title), formatBody(outcome));
    } catch {
      showToast('error', "Couldn't share; try again");
    }
  }

  return <Button onPress={shareSolution} {...buttonProps} />;
}
