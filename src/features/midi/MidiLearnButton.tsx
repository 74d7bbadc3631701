// Assigns a MIDI controller to a Quick Control. It shows while a device is attached or a controller is assigned.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { isSameAddress } from '../../mixer/parameterValues';
import type { QuickControlSlot } from '../../project/edits/quickControls';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

/** `name` is the control's spoken name. */
type MidiLearnButtonProps = Readonly<{ slot: QuickControlSlot; name: string }>;

export function MidiLearnButton({ slot, name }: MidiLearnButtonProps): ReactElement | null {
  const { store, learn } = useRuntime().midi;
  const hasDevice = useStore(store, (state) => state.devices.length > 0);
  const isLearning = useStore(
    learn.store,
    ({ address }) => address !== undefined && isSameAddress(address, slot),
  );
  useEffect(() => learn.stopLearning, [learn]);

  function getAction(): Readonly<{ text: string; label: string; run(): void }> | undefined {
    if (isLearning) return { text: 'Turn a knob', label: `Stop learning ${name}`, run: learn.stopLearning };
    if (slot.midiController !== undefined) {
      const text = `CC ${slot.midiController}`;
      return { text, label: `Clear ${text} from ${name}`, run: () => learn.clearController(slot) };
    }
    return hasDevice
      ? { text: 'Learn', label: `MIDI learn ${name}`, run: () => learn.startLearning(slot) }
      : undefined;
  }

  const action = getAction();
  if (!action) return null;
  return (
    <Touchable accessibilityLabel={action.label} onPress={action.run} style={styles.button}>
      <Text variant="button" color={isLearning ? 'accent' : 'text'}>
        {action.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
