// One take's name, timing and deletion.
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { defineInteger } from '../../core/parameterBuilders';
import { useAppNavigation } from '../../navigation/routes';
import type { Sample, Take } from '../../project/schema';
import { renameTake, setTakeOffset } from '../../recording/takeEdits';
import { useRuntime } from '../../runtime/RuntimeContext';
import { RETENTION_DAYS } from '../../runtime/storage/createRecentlyDeleted';
import { ActionList } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyBreak, PropertyLink, PropertyRow } from '../controls/PropertyList';
import { RenameSheet } from '../controls/RenameSheet';
import { Slider } from '../controls/Slider';
import { Text } from '../controls/Text';
import { Waveform } from '../controls/Waveform';
import { useEditHandlers } from '../studio/useEditHandlers';
import { formatPosition } from '../studio/TransportPosition';
import { useOpenProject } from '../studio/useOpenProject';
import { useSamplePeaks } from '../studio/useSamplePeaks';

const PEAK_COUNT = 48;
const TIMING = defineInteger('timing', 'Timing', 'ms', [-300, 300], 0);

type TakeSheetProps = Readonly<{ take: Take; sample: Sample; onClose: () => void }>;

export function TakeSheet({ take, sample, onClose }: TakeSheetProps): ReactElement {
  const { session, messages, recentlyDeleted } = useRuntime();
  const navigation = useAppNavigation();
  const getEditHandlers = useEditHandlers();
  const timeSig = useOpenProject((project) => project.timeSig);
  const peaks = useSamplePeaks(sample, PEAK_COUNT);
  const [initialOffsetMs] = useState(take.offsetMs);
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteTake(): Promise<void> {
    const itemId = await messages.reportRejection(
      recentlyDeleted.deleteTake(take.id),
      'The take could not be deleted.',
    );
    if (itemId === undefined) return;
    const restore = (): void => void messages.reportRejection(recentlyDeleted.restoreItem(itemId));
    messages.showToast(`“${sample.name}” is in Recently deleted for ${RETENTION_DAYS} days.`, {
      label: 'Restore',
      run: restore,
    });
  }

  return (
    <BottomSheet
      overline="Take"
      title={sample.name}
      status={`Recorded at ${formatPosition(take.startTick, timeSig)}`}
      graphic={<Waveform peaks={peaks} color="text" style={styles.waveform} />}
      footer={{
        label: 'Done',
        note: 'The recording is untouched',
        icon: 'check',
        secondary: { label: 'Delete', icon: 'delete', onPress: () => void deleteTake() },
      }}
      onClose={onClose}
    >
      <PropertyBreak />
      <PropertyLink label="Name" value={sample.name} onPress={() => setIsRenaming(true)} />
      <PropertyRow label="Timing">
        <Slider
          definition={TIMING}
          value={Math.round(initialOffsetMs - take.offsetMs)}
          {...getEditHandlers((project, shiftMs) =>
            setTakeOffset(project, take.id, initialOffsetMs - shiftMs),
          )}
        />
        <Text variant="note" color="textSecondary">
          If the take sounds late, move it left. Its clips follow.
        </Text>
      </PropertyRow>
      <ActionList
        items={[
          {
            icon: 'edit',
            label: 'Edit sample',
            note: 'Chop it, or edit a copy',
            onPress: () => navigation.navigate('SampleEditor', { kind: 'take', id: take.id }),
          },
        ]}
      />
      {isRenaming && (
        <RenameSheet
          overline="Take"
          name={sample.name}
          onSubmit={(name) => session.applyEdit((project) => renameTake(project, take.id, name))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ waveform: { width: 68, height: 44 } });
