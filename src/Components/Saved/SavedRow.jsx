import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { TOOL_CATALOG } from '@/catalog';
import { AppText } from '@/Components/Controls/AppText';
import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { Icon } from '@/Components/Controls/Icon';
import { IconBadge } from '@/Components/Controls/IconBadge';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { ThemeProvider } from '@/Components/Controls/ThemeProvider';
import { formatSavedDate } from '@/Components/Saved/formatSavedDate';
import { ResultSummary } from '@/Components/Saved/ResultSummary';
import { useServices } from '@/hooks/useAppContext';
import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useFontScale';
import { RADII, SPACING } from '@/theme/dimensions';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

function DeleteAction({ title, onPress }) {
  const colors = useColors();
  return (
    <FlatPressable
      aria-label={`Delete ${title}`}
      onPress={onPress}
      style={[styles.deleteAction, { backgroundColor: colors.errorText }]}
    >
      <Icon name="trash-2" color="textOnAccent" />
      <AppText variant="chip" color="textOnAccent">
        Delete
      </AppText>
    </FlatPressable>
  );
}

/** Large text takes the room of the badge, wraps, and has the date on its own line. */
function RowContent({ calculation, tool, dateText }) {
  const isCompact = !useHasLargeText();
  const lineCount = isCompact ? 1 : 2;
  return (
    <>
      {isCompact && (
        <ThemeProvider moduleId={tool.moduleId}>
          <IconBadge {...tool.badge} />
        </ThemeProvider>
      )}
      <View style={styles.flexible}>
        <View style={isCompact && styles.titleLine}>
          <AppText
            variant="cardTitle"
            numberOfLines={lineCount}
            style={isCompact && styles.flexible}
          >
            {calculation.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {dateText}
          </AppText>
        </View>
        <ResultSummary calculation={calculation} color="textSecondary" numberOfLines={lineCount} />
      </View>
    </>
  );
}

/** `onAction` receives 'open', 'rename' or 'delete', and the calculation. */
export const SavedRow = memo(function SavedRow({ calculation, onAction }) {
  const { getCurrentDate } = useServices();
  const swipeableRef = useRef(null);
  // A swipe with a mouse also ends in a press.
  const isSwipedRef = useRef(false);
  const { title, resultSummary, createdAt } = calculation;
  const tool = TOOL_CATALOG[calculation.tool];
  const dateText = formatSavedDate(new Date(createdAt), getCurrentDate());

  function requestDeletion() {
    swipeableRef.current.close();
    onAction('delete', calculation);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
      renderRightActions={() => <DeleteAction title={title} onPress={requestDeletion} />}
    >
      <RaisedPressable
        aria-label={`${title}. ${resultSummary}. ${tool.title}, ${dateText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        radius={RADII.card}
        onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName, calculation)}
        onPress={() => {
          if (!isSwipedRef.current) onAction('open', calculation);
        }}
        onLongPress={() => onAction('rename', calculation)}
        style={styles.row}
        faceStyle={styles.face}
      >
        <RowContent calculation={calculation} tool={tool} dateText={dateText} />
      </RaisedPressable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.lg },
  face: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  flexible: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  deleteAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    marginRight: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
  },
});
