import { StyleSheet } from 'react-native';

import { FlatPressable } from '@/Components/Controls/FlatPressable';
import { RaisedPressable } from '@/Components/Controls/RaisedPressable';
import { CardHeading } from '@/Components/Home/CardHeading';
import { ExampleChips } from '@/Components/Tool/ExampleChips';
import { PRESS_DEPTHS, RADII, SPACING } from '@/theme/dimensions';

// A screen reader cannot reach a button inside another, so only the heading has the button role.
export function ToolCard({ tool, onOpen }) {
  return (
    <RaisedPressable
      role="none"
      accessible={false}
      tabIndex={-1}
      radius={RADII.card}
      depth={PRESS_DEPTHS.card}
      onPress={onOpen}
      faceStyle={styles.face}
    >
      <FlatPressable aria-label={`${tool.title}. ${tool.description}`} onPress={onOpen}>
        <CardHeading badge={tool.badge} title={tool.title} subtitle={tool.description} />
      </FlatPressable>
      <ExampleChips toolId={tool.id} onLoad={onOpen} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
});
