// The MIDI group of Settings: the attached devices, and the search for Bluetooth ones.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { PropertyLink, PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { TextButton } from '../controls/TextButton';
import { MidiDeviceRow } from './MidiDeviceRow';

function BluetoothSearchRows(): ReactElement {
  const { store, startSearch, stopSearch, connectPeripheral } = useRuntime().midi.bluetooth;
  const { isSearching, peripherals, connectingId } = useStore(store);
  useEffect(() => stopSearch, [stopSearch]);
  return (
    <>
      {isSearching && peripherals.length === 0 && (
        <PropertyRow>
          <Text variant="note" color="textSecondary" accessibilityLiveRegion="polite" style={styles.note}>
            Searching. Put your controller in pairing mode and keep it close.
          </Text>
        </PropertyRow>
      )}
      {peripherals.map((peripheral) => (
        <PropertyLink
          key={peripheral.id}
          value={peripheral.name}
          hint={peripheral.id === connectingId ? 'Connecting' : 'Connect'}
          isDisabled={connectingId !== undefined}
          onPress={() => void connectPeripheral(peripheral)}
        />
      ))}
      <PropertyRow>
        {isSearching ? (
          <TextButton icon="close" label="Stop searching" onPress={stopSearch} />
        ) : (
          <TextButton icon="add" label="Find Bluetooth devices" onPress={() => void startSearch()} />
        )}
      </PropertyRow>
    </>
  );
}

export function MidiSettings(): ReactElement {
  const devices = useStore(useRuntime().midi.store, (state) => state.devices);
  return (
    <>
      <PropertyRow label="MIDI">
        {devices.map((device) => (
          <MidiDeviceRow key={device.id} device={device} />
        ))}
        {devices.length === 0 && (
          <>
            <Text variant="item" style={styles.emptyTitle}>
              No controllers
            </Text>
            <Text variant="note" color="textSecondary" style={styles.note}>
              Plug in a USB keyboard or pad controller and it appears here.
            </Text>
          </>
        )}
      </PropertyRow>
      <BluetoothSearchRows />
    </>
  );
}

const styles = StyleSheet.create({
  emptyTitle: { paddingTop: SPACING.md },
  note: { paddingVertical: SPACING.xs },
});
