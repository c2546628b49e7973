import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { FieldRow } from '@/Components/Fields/FieldRow';
import { ARROW_COLORS } from '@/Components/Vector/arrowStyles';
import { useColors } from '@/hooks/useColors';
import { SPACING } from '@/theme/dimensions';
import { FONT_FAMILIES, MAX_CHROME_FONT_SCALE } from '@/theme/typography';
import { AXIS_NAMES } from '@/tools/vector/parseVectorInputs';

export function listComponentFields(vectorName, dimension) {
  return AXIS_NAMES.slice(0, dimension).map((axis, index) => ({
    name: `${vectorName}.${index}`,
    label: `${axis} of ${vectorName}`,
    latex: axis,
  }));
}

/** The components of one vector, after its name in the color of its arrow. */
export function VectorFields({ vectorName, dimension }) {
  const color = useColors().series[ARROW_COLORS[vectorName]];
  const nameLabel = (
    <AppText
      aria-hidden
      variant="brand"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={[styles.name, { color }]}
    >
      {vectorName}
    </AppText>
  );
  return <FieldRow leading={nameLabel} fields={listComponentFields(vectorName, dimension)} />;
}

const styles = StyleSheet.create({
  name: { width: SPACING.lg + SPACING.xs, fontFamily: FONT_FAMILIES.mathItalic },
});
