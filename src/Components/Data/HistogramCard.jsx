import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { Chip } from '@/Components/Controls/Chip';
import { BinStepper } from '@/Components/Data/BinStepper';
import { HistogramChart } from '@/Components/Data/HistogramChart';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme/dimensions';

/** The range and count of one bar. Its arrows reach the bars that are too narrow to tap. */
function BarReadout({ bars, index, onSelect }) {
  const { rangeText, countText, description } = bars[index];
  useAnnouncement(description);
  return (
    <View style={styles.readout}>
      <Chip
        icon="chevron-left"
        aria-label="Previous bar"
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <View style={styles.readoutText}>
        <AppText variant="cardTitle" style={styles.centered}>
          {countText}
        </AppText>
        <AppText variant="caption" style={styles.centered}>
          {rangeText}
        </AppText>
      </View>
      <Chip
        icon="chevron-right"
        aria-label="Next bar"
        disabled={index === bars.length - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

export function HistogramCard({ histogram }) {
  // A selection belongs to one histogram, and ends when the data or the bins change.
  const [selection, setSelection] = useState(null);
  const selectedIndex = selection?.histogram === histogram ? selection.index : null;
  const toggleBar = (index) => setSelection(index === selectedIndex ? null : { histogram, index });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          Histogram
        </AppText>
        <BinStepper />
      </View>
      <HistogramChart histogram={histogram} selectedIndex={selectedIndex} onBarPress={toggleBar} />
      {histogram.axisLabel !== '' && (
        <AppText variant="caption" color="textSecondary" style={styles.centered}>
          {histogram.axisLabel}
        </AppText>
      )}
      {selectedIndex !== null && (
        <BarReadout bars={histogram.bars} index={selectedIndex} onSelect={toggleBar} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  centered: { textAlign: 'center' },
  readout: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  readoutText: { flex: 1 },
});
