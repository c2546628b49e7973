import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Controls/AppText';
import { Icon } from '@/Components/Controls/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme/dimensions';

export function ErrorMessage({ message }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size="small" color="errorText" />
      <AppText variant="captionBold" color="errorText" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
