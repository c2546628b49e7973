import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { StatusView } from '@/Components/Controls/StatusView';
import { SavedList } from '@/Components/Saved/SavedList';
import { useSavedState } from '@/hooks/useAppContext';
import { useColors } from '@/hooks/useColors';

const CORRUPT_DETAIL =
  "What was saved here before is damaged and can't be shown. It stays on this device.";

/** The list of saved calculations, or the view for the state that it is in. */
export function SavedContent({ onAction }) {
  const colors = useColors();
  const navigation = useNavigation();
  const { status, calculations, loadCalculations } = useSavedState();

  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (status === 'unreadable') {
    return (
      <StatusView
        icon="alert-triangle"
        message="Your saved items couldn't be read."
        detail="Nothing has been deleted."
        action={{ label: 'Try again', onPress: loadCalculations }}
      />
    );
  }
  if (calculations.length === 0) {
    return (
      <StatusView
        icon="bookmark"
        message={'Nothing saved yet.\nUse Save on any result.'}
        detail={status === 'corrupt' ? CORRUPT_DETAIL : undefined}
        action={{ label: 'Choose a tool', onPress: () => navigation.popToTop() }}
      />
    );
  }
  return <SavedList calculations={calculations} onAction={onAction} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
