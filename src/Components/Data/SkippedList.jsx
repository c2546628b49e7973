import { useState } from 'react';

import { Chip } from '@/Components/Controls/Chip';
import { ChipRow } from '@/Components/Controls/ChipRow';
import { Note } from '@/Components/Controls/Note';
import { describeSkippedText } from '@/tools/data/describeReading';
import { formatGroupedInteger } from '@/tools/shared/formatGroupedInteger';

const INITIAL_COUNT = 3;
const PAGE_SIZE = 50;

/** Lists the text that was not read as a value, a page at a time. */
export function SkippedList({ skipped }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const hiddenCount = skipped.length - visibleCount;

  return (
    <>
      <Note text={skipped.slice(0, visibleCount).map(describeSkippedText).join('\n')} />
      {skipped.length > INITIAL_COUNT && (
        <ChipRow>
          {hiddenCount > 0 && (
            <Chip
              icon="chevron-down"
              label={`${formatGroupedInteger(hiddenCount)} more skipped`}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
          {visibleCount > INITIAL_COUNT && (
            <Chip
              icon="chevron-up"
              label="Show fewer"
              onPress={() => setVisibleCount(INITIAL_COUNT)}
            />
          )}
        </ChipRow>
      )}
    </>
  );
}
