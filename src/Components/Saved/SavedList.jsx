import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MODULE_CATALOG } from '@/catalog';
import { ChipGroup } from '@/Components/Controls/ChipGroup';
import { Icon } from '@/Components/Controls/Icon';
import { StatusView } from '@/Components/Controls/StatusView';
import { TextField } from '@/Components/Controls/TextField';
import { filterCalculations } from '@/Components/Saved/filterCalculations';
import { SavedRow } from '@/Components/Saved/SavedRow';
import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';
import { SPACING } from '@/theme/dimensions';

const MODULE_OPTIONS = [
  { value: null, label: 'All' },
  ...MODULE_CATALOG.map(({ id, title }) => ({ value: id, label: title })),
];
const EMPTY_FILTER = { moduleId: null, query: '' };

function SavedFilter({ filter, onChange }) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.filter}>
      <TextField
        inputRef={inputRef}
        aria-label="Search"
        placeholder="Search"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search" color="textSecondary" />}
        isActive={isFocused}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <ChipGroup
        isScrollable
        label="Module"
        options={MODULE_OPTIONS}
        value={filter.moduleId}
        onChange={(moduleId) => onChange({ ...filter, moduleId })}
      />
    </View>
  );
}

export function SavedList({ calculations, onAction }) {
  const insets = useSafeAreaInsets();
  const isFirstFrame = useIsFirstFrame();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterCalculations(calculations, appliedFilter),
    [calculations, appliedFilter],
  );
  const renderRow = useCallback(
    ({ item }) => <SavedRow calculation={item} onAction={onAction} />,
    [onAction],
  );

  return (
    <>
      <SavedFilter filter={filter} onChange={setFilter} />
      {matches.length === 0 ? (
        <StatusView
          icon="search"
          message="Nothing saved matches."
          detail="Try another word or module."
          action={{ label: 'Show everything', onPress: () => setFilter(EMPTY_FILTER) }}
        />
      ) : (
        <FlatList
          data={isFirstFrame ? [] : matches}
          renderItem={renderRow}
          initialNumToRender={8}
          maxToRenderPerBatch={4}
          windowSize={7}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  list: { gap: SPACING.md, paddingTop: SPACING.xs },
});
