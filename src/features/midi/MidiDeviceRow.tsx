// One MIDI device: its name and connection, an activity light and its switch.
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { MidiDevice } from '../../midi/MidiPort';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { Switch } from '../controls/Switch';
import { Text } from '../controls/Text';

const ACTIVITY_HOLD_MS = 600;
const LIGHT_SIZE = 7;

/** Changes at the start and the end of a run of messages, not at each one. */
function useIsReceiving(deviceId: string): boolean {
  const { midi } = useRuntime();
  const [isReceiving, setIsReceiving] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = midi.subscribeToActivity((activeId) => {
      if (activeId !== deviceId) return;
      setIsReceiving(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsReceiving(false), ACTIVITY_HOLD_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [midi, deviceId]);
  return isReceiving;
}

export function MidiDeviceRow({ device }: Readonly<{ device: MidiDevice }>): ReactElement {
  const styles = useStyles();
  const { midi, settings } = useRuntime();
  const isEnabled = useStore(
    settings.store,
    (values) => !values.disabledMidiDeviceNames.includes(device.name),
  );
  const isReceiving = useIsReceiving(device.id) && isEnabled;
  const enabledStatus = isReceiving ? 'Receiving' : 'Ready';
  return (
    <View style={styles.row}>
      <View style={styles.textBlock}>
        <Text variant="item" numberOfLines={2}>
          {device.name}
        </Text>
        <View style={styles.status}>
          <Icon name={device.isBluetooth ? 'bluetooth' : 'usb'} size={14} color="textSecondary" />
          <Text variant="label" color="textSecondary" style={styles.textBlock}>
            {`${device.isBluetooth ? 'Bluetooth' : 'USB'} · ${isEnabled ? enabledStatus : 'Off'}`}
          </Text>
        </View>
      </View>
      <View style={[styles.light, isReceiving && styles.activeLight]} />
      <Switch
        label={device.name}
        isLabelHidden
        value={isEnabled}
        onChange={(value) => midi.setDeviceEnabled(device, value)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  textBlock: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  light: { width: LIGHT_SIZE, height: LIGHT_SIZE, borderRadius: LIGHT_SIZE / 2 },
  activeLight: { backgroundColor: colors.accent },
}));
