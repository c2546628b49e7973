import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FunctionChips } from '@/Components/Graph/FunctionChips';
import { FunctionEditor } from '@/Components/Graph/FunctionEditor';
import { FunctionReport } from '@/Components/Graph/FunctionReport';
import { RANGE_FIELDS, listFieldRows } from '@/Components/Graph/graphFields';
import { GraphPlot } from '@/Components/Graph/GraphPlot';
import { SelectedColorContext, useFunctionList } from '@/Components/Graph/useFunctionList';
import { useSelectOnFocus } from '@/Components/Graph/useSelectOnFocus';
import { SolutionSection } from '@/Components/Tool/SolutionSection';
import { ToolFrame } from '@/Components/Tool/ToolFrame';
import { useToolInput } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';

export function GraphView() {
  const { selectedIndex, fitCount, actions } = useFunctionList();
  const [type] = useToolInput(`functions.${selectedIndex}.type`);
  const [color] = useToolInput(`functions.${selectedIndex}.color`);
  const controlsRef = useRef(null);
  const fieldRows = listFieldRows(type, selectedIndex);
  useSelectOnFocus();

  return (
    <ToolFrame
      fieldNames={[...fieldRows.flat(), ...RANGE_FIELDS].map(({ name }) => name)}
      scrollResetKey={fitCount}
    >
      <GraphPlot controlsRef={controlsRef} fitCount={fitCount} />
      <View ref={controlsRef} collapsable={false} style={styles.controls}>
        <FunctionChips selectedIndex={selectedIndex} actions={actions} />
        <FunctionEditor index={selectedIndex} type={type} fieldRows={fieldRows} actions={actions} />
      </View>
      <SelectedColorContext value={color}>
        <SolutionSection component={FunctionReport} />
      </SelectedColorContext>
    </ToolFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, marginTop: -SPACING.xs },
});
