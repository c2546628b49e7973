import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { CardHeading } from '@/Components/Home/CardHeading';
import { ResultSummary } from '@/Components/Saved/ResultSummary';
import { useSavedState } from '@/hooks/useAppContext';
import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useFontScale';
import { BORDER_WIDTHS, PRESS_DEPTHS, RADII, SPACING } from '@/theme/dimensions';

const PREVIEW_COUNT = 2;
const BADGE = { icon: 'bookmark', color: 'textPrimary', background: 'controlBackground' };

function describeContents({ status, calculations }) {
  if (status === 'loading') return 'Loading…';
  if (status === 'unreadable') return "Couldn't be read";
  if (calculations.length === 0) return 'Results you save appear here';
  return calculations.length === 1 ? '1 item' : `${calculations.length} items`;
}

export function SavedCard({ onPress }) {
  const colors = useColors();
  const savedState = useSavedState();
  const hasTwoColumns = !useHasLargeText();
  const subtitle = describeContents(savedState);

  return (
    <RaisedPressable
      aria-label={`Saved. ${subtitle}`}
      radius={RADII.card}
      depth={PRESS_DEPTHS.card}
      onPress={onPress}
      faceStyle={styles.face}
    >
      <CardHeading badge={BADGE} title="Saved" subtitle={subtitle} />
      {savedState.calculations.slice(0, PREVIEW_COUNT).map((calculation) => (
        <View
          key={calculation.id}
          style={[styles.preview, hasTwoColumns && styles.columns, { borderColor: colors.border }]}
        >
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={hasTwoColumns && styles.title}
          >
            {calculation.title}
          </AppText>
          <ResultSummary calculation={calculation} style={hasTwoColumns && styles.summary} />
        </View>
      ))}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.sm, padding: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  preview: { paddingTop: SPACING.sm, borderTopWidth: BORDER_WIDTHS.divider },
  title: { flex: 1 },
  summary: { maxWidth: '55%' },
});
