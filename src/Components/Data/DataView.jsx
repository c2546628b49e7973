import { StyleSheet, View } from 'react-native';

import { NameField, ReferenceAndUnitFields } from '@/Components/Data/DataFields';
import { HistogramCard } from '@/Components/Data/HistogramCard';
import { ReadingSummary } from '@/Components/Data/ReadingSummary';
import { ReportCard } from '@/Components/Data/ReportCard';
import { useReadingChoiceReset } from '@/Components/Data/useReadingChoiceReset';
import { ValuesField } from '@/Components/Data/ValuesField';
import { FieldMessage } from '@/Components/Fields/FieldMessage';
import { useIsListLong } from '@/Components/Fields/ListField';
import { DetailsCard } from '@/Components/Tool/DetailsCard';
import { ResultCard } from '@/Components/Tool/ResultCard';
import { SolutionSection } from '@/Components/Tool/SolutionSection';
import { StepsCard } from '@/Components/Tool/StepsCard';
import { ToolFrame } from '@/Components/Tool/ToolFrame';
import { useToolState } from '@/hooks/useToolContext';
import { SPACING } from '@/theme/dimensions';

const FIELD_NAMES = ['name', 'valuesText', 'referenceValue', 'unit'];
const FIELD_NAMES_WITH_PREVIEW = FIELD_NAMES.filter((name) => name !== 'valuesText');

function DataSolution({ solution }) {
  return (
    <>
      <HistogramCard histogram={solution.histogram} />
      {solution.report && <ReportCard report={solution.report} />}
      <DetailsCard solution={solution} title="Quartiles and 95% interval" />
      <StepsCard solution={solution} />
    </>
  );
}

export function DataView() {
  const isTextLong = useIsListLong('valuesText');
  const isAsking = useToolState(({ outcome }) => outcome.feedback?.errorCode === 'ambiguousComma');
  useReadingChoiceReset();

  return (
    <ToolFrame fieldNames={isTextLong ? FIELD_NAMES_WITH_PREVIEW : FIELD_NAMES}>
      <NameField />
      <View style={styles.values}>
        <ValuesField isAsking={isAsking} />
        {!isAsking && <FieldMessage name="valuesText" />}
        <ReadingSummary />
      </View>
      <ReferenceAndUnitFields />
      <FieldMessage name="binCount" />
      {!isAsking && (
        <>
          <ResultCard prompt="Type or paste your measurements, or open a CSV file. The name, reference and unit are optional." />
          <SolutionSection component={DataSolution} />
        </>
      )}
    </ToolFrame>
  );
}

const styles = StyleSheet.create({
  values: { gap: SPACING.sm },
});
