// A recycling list of samples, in which a tap selects and previews one.
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Sample } from '../../project/schema';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { SampleRow } from './SampleRow';
import { useAudioPreview } from './useAudioPreview';
import { useRevealedRow } from './useRevealedRow';

/** FlashList would otherwise keep the first row in view, and hide a new sample above it. */
const SCROLL_ANCHORING = { disabled: true };

type SampleListProps = Readonly<{
  samples: readonly Sample[];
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
  return (
    <View style={styles.list}>
      {samples.length > 0 && <View style={[styles.axis, { left: axis }]} />}
      <FlashList
        ref={listRef}
        testID="samples"
        data={samples}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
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
            preview={preview}
            isSelected={item.id === selectedId}
            onSelect={() => onSelect(item)}
            longPress={onShowOptions && { label: 'Sample options', onPress: () => onShowOptions(item) }}
            actions={item.id === selectedId && renderActions?.(item)}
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
