// The Settings group for the recording offset of the current audio route.
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { defineInteger } from '../../core/parameterBuilders';
import { NO_OFFSET } from '../../runtime/recording/createInput';
import { useRuntime } from '../../runtime/RuntimeContext';
import { formatNumber } from '../controls/parameterText';
import { PropertyRow } from '../controls/PropertyList';
import { Slider } from '../controls/Slider';
import { Text } from '../controls/Text';
import { TextButton } from '../controls/TextButton';
import { useInput } from './useInput';

const MANUAL_OFFSET = defineInteger('manualMs', 'Recording offset', 'ms', [-200, 200], 0);

export function RecordingOffsetSettings(): ReactElement {
  const { input, messages, playback, ports, settings } = useRuntime();
  const route = useInput((state) => state.route);
  const { manualMs, calibrationMs } = useStore(
    settings.store,
    (values) => values.recordingOffsets[route?.id ?? ''] ?? NO_OFFSET,
  );
  const [isCalibrating, setIsCalibrating] = useState(false);
  useEffect(() => void messages.reportRejection(input.refreshDevices()), [input, messages]);

  async function calibrateLatency(): Promise<void> {
    playback.stop();
    setIsCalibrating(true);
    if (await input.openMicrophone()) {
      const seconds = await messages.reportRejection(input.calibrateLatency(), 'The calibration failed.');
      if (seconds !== undefined)
        messages.showToast(`The round trip is ${Math.round(seconds * 1000)} ms. Takes now allow for it.`);
    } else if (input.store.getState().status === 'denied') {
      messages.showToast('Calibration needs the microphone.', {
        label: 'Settings',
        run: ports.audioInput.openSystemSettings,
      });
    }
    input.closeInput();
    setIsCalibrating(false);
  }

  const calibrationText =
    calibrationMs === undefined
      ? 'is not calibrated'
      : `is calibrated, by ${formatNumber(calibrationMs, 0, true)} ms`;
  return (
    <PropertyRow label="Recording">
      <Slider
        definition={MANUAL_OFFSET}
        value={manualMs}
        onCommit={(value) => input.updateOffset({ manualMs: value })}
      />
      <Text variant="note" color="textSecondary">
        {route?.name ?? 'This output'} {calibrationText}. If takes sound late, raise the offset. To calibrate,
        let the microphone hear the output.
      </Text>
      <TextButton
        icon="metronome"
        label={isCalibrating ? 'Listening to the clicks' : 'Calibrate'}
        isDisabled={isCalibrating}
        onPress={() => void calibrateLatency()}
      />
    </PropertyRow>
  );
}
