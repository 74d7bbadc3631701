// A recycling list of samples, in which a tap selects and previews one.
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Sample } from '../../project/schema';
import { SPACING } from '../../theme/metrics';
import { Text } from '../controls/Text';
import { SampleRow } from './SampleRow';
import { useAudioPreview } from './useAudioPreview';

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
  const preview = useAudioPreview();
  return (
    <FlashList
      data={samples}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={header}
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
  );
}

const styles = StyleSheet.create({ empty: { padding: SPACING.xxl, textAlign: 'center' } });
