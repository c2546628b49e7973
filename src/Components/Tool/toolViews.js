import { FactorView } from '@/Components/Factor/FactorView';

export const TOOL_VIEWS = {
  factor: FactorView,
};
