// A recycling list of samples, in which a tap selects and previews one.
import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { Sample } from '../../project/schema';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { SampleDetails, SampleRow } from './SampleRow';
import { useAudioPreview } from './useAudioPreview';
import { useRevealedRow } from './useRevealedRow';

/** FlashList would otherwise keep the first row in view, and hide a new sample above it. */
const SCROLL_ANCHORING = { disabled: true };

/** `onSelect` and `onShowOptions` must keep their identity, or each render of the list renders every row. */
type SampleListProps = Readonly<{
  samples: readonly Sample[];
  /** The search that `samples` match. A new one scrolls to the top. */
  query: string;
  selectedId: string | undefined;
  onSelect: (sample: Sample) => void;
  onShowOptions?: (sample: Sample) => void;
  /** ToolButtons for the selected row. */
  renderActions?: (sample: Sample) => ReactNode;
  header?: ReactElement;
  /** Shown when `samples` is empty. */
  emptyText: string;
}>;

export function SampleList({
  samples,
  query,
  selectedId,
  onSelect,
  onShowOptions,
  renderActions,
  header,
  emptyText,
}: SampleListProps): ReactElement {
  const styles = useStyles();
  const { axis } = useLayout();
  const preview = useAudioPreview();
  const listRef = useRevealedRow(samples, selectedId);
  const { playPreview } = preview;
  const selectAndPlay = useCallback(
    (sample: Sample) => {
      onSelect(sample);
      playPreview({ path: sample.filePath });
    },
    [onSelect, playPreview],
  );

  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [listRef, query]);

  return (
    <View style={styles.list}>
      {samples.length > 0 && <View style={[styles.axis, { left: axis }]} />}
      <FlashList
        ref={listRef}
        testID="samples"
        data={samples}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        // Only a finger hides the keyboard: the scroll that follows a keystroke must not.
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <Text color="textSecondary" style={styles.empty}>
            {emptyText}
          </Text>
        }
        renderItem={({ item }) => (
          <SampleRow
            sample={item}
            onPress={selectAndPlay}
            onShowOptions={onShowOptions}
            details={
              item.id === selectedId ? (
                <SampleDetails sample={item} preview={preview} actions={renderActions?.(item)} />
              ) : undefined
            }
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1 },
  // Continues the rows' axis down to the footer. The header covers it.
  axis: { position: 'absolute', top: 0, bottom: 0, width: RULE_WIDTH, backgroundColor: colors.border },
  header: { backgroundColor: colors.background },
  empty: { padding: SPACING.xxl, textAlign: 'center' },
}));
