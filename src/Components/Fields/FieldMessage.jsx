import { ErrorMessage } from '@/Components/Controls/ErrorMessage';
import { FieldReading } from '@/Components/Fields/FieldReading';
import { useFieldError, useToolState } from '@/hooks/useToolContext';

/** Shows the error of field `name`, or else how its text was read. */
export function FieldMessage({ name, label }) {
  const error = useFieldError(name);
  const reading = useToolState((state) => state.outcome.readings?.[name]);
  if (error) return <ErrorMessage message={error} />;
  return reading ? <FieldReading latex={reading} label={label} /> : null;
}
