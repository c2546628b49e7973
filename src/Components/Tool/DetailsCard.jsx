import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Card } from '@/Components/Controls/Card';
import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { Icon } from '@/Components/Controls/Icon';
import { FactList } from '@/Components/Tool/FactList';
import { SPACING } from '@/theme/dimensions';

/** A screen's one collapsed section: the solution's `answer.details`, and then `children`. */
export function DetailsCard({ solution, title = 'More results', children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { details = [] } = solution.answer;
  if (details.length === 0 && !children) return null;

  return (
    <Card style={styles.card}>
      <FlatPressable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </FlatPressable>
      {isExpanded && (
        <View style={styles.content}>
          {details.length > 0 && <FactList facts={details} />}
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
