// The sheet that adds, removes and reorders Quick Controls.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { addQuickControl, getQuickControlSlots } from '../../project/edits/quickControls';
import { MAXIMUM_QUICK_CONTROL_SLOTS } from '../../project/limits';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CELL_GAP, RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyBreak, PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { TextButton } from '../controls/TextButton';
import { ParameterPickerSheet } from '../mixer/ParameterPickerSheet';
import { useOpenProject } from '../studio/useOpenProject';
import { SlotRow, type SlotDrag } from './SlotRow';

const CELL_SIZE = 16;

function SlotFigure({ usedCount }: Readonly<{ usedCount: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      {Array.from({ length: MAXIMUM_QUICK_CONTROL_SLOTS }, (_, index) => (
        <View key={index} style={[styles.cell, index < usedCount && styles.usedCell]} />
      ))}
    </View>
  );
}

export function QuickControlEditor({ onClose }: Readonly<{ onClose: () => void }>): ReactElement {
  const styles = useStyles();
  const { session } = useRuntime();
  const slots = useOpenProject(getQuickControlSlots);
  const [isPicking, setIsPicking] = useState(false);
  const drag = useSharedValue<SlotDrag | undefined>(undefined);
  const isFull = slots.length >= MAXIMUM_QUICK_CONTROL_SLOTS;
  return (
    <BottomSheet
      overline="Mix"
      title="Quick Controls"
      status={`${slots.length} of ${MAXIMUM_QUICK_CONTROL_SLOTS} used`}
      graphic={<SlotFigure usedCount={slots.length} />}
      footer={{
        label: 'Done',
        note: slots.length > 1 ? 'Drag to reorder' : 'Saved with the project',
        icon: 'check',
      }}
      onClose={onClose}
    >
      <PropertyBreak />
      {slots.length === 0 && (
        <PropertyRow>
          <Text color="textSecondary" style={styles.note}>
            Keep any knob of any track, instrument or effect within reach.
          </Text>
        </PropertyRow>
      )}
      {slots.map((slot, index) => (
        <SlotRow
          key={`${slot.targetId} ${slot.param}`}
          slot={slot}
          index={index}
          slotCount={slots.length}
          drag={drag}
        />
      ))}
      <PropertyRow>
        <TextButton
          icon="add"
          label={isFull ? 'All slots are in use' : 'Add a control'}
          isDisabled={isFull}
          onPress={() => setIsPicking(true)}
        />
      </PropertyRow>
      {isPicking && (
        <ParameterPickerSheet
          overline="Quick Control"
          usedAddresses={slots}
          onPick={(address) => session.applyEdit((project) => addQuickControl(project, address))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { width: 4 * CELL_SIZE + 3 * CELL_GAP, flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  cell: { width: CELL_SIZE, height: CELL_SIZE, borderWidth: RULE_WIDTH, borderColor: colors.textDisabled },
  usedCell: { borderColor: colors.text, backgroundColor: colors.text },
  note: { paddingVertical: SPACING.sm },
}));
