import { useToolContext } from '@/hooks/useToolContext';

/** Returns a setter for input `name` that skips the debounce, for chips and steppers. */
export function useChooseInput(name) {
  const { toolStore } = useToolContext();
  return (value) => {
    const { setInput, evaluateInputs } = toolStore.getState();
    setInput(name, value);
    evaluateInputs();
  };
}
