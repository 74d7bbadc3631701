// The master's peak and RMS as figures. A tap clears every clip indicator.
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { convertGainToDb, SILENCE_DB } from '../../core/decibels';
import { MASTER_STRIP_ID } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SharedText } from '../controls/SharedText';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useEngineStatus } from '../studio/useEngineStatus';
import { formatBareDecibels } from './levelText';
import { BUTTONS_HEIGHT } from './mixerMetrics';

export function MasterReadout(): ReactElement {
  const { audioEngine } = useRuntime().ports;
  const [hasClipped, setHasClipped] = useState(false);
  const peakText = useSharedValue(formatBareDecibels(SILENCE_DB));
  const rmsText = useSharedValue(formatBareDecibels(SILENCE_DB));

  useEngineStatus(({ meters }) => {
    const { hold = [0], rms = [0], maximum = 0 } = meters.get(MASTER_STRIP_ID) ?? {};
    const isClipping = maximum > 1;
    peakText.set(formatBareDecibels(convertGainToDb(isClipping ? maximum : Math.max(...hold))));
    rmsText.set(formatBareDecibels(convertGainToDb(Math.max(...rms))));
    if (isClipping === hasClipped) return;
    setHasClipped(isClipping);
    if (isClipping) AccessibilityInfo.announceForAccessibility('The master went over 0 dB');
  });

  return (
    <Touchable
      accessibilityLabel={hasClipped ? 'Master over 0 dB. Clear clip indicators' : 'Clear clip indicators'}
      onPress={audioEngine.resetClipIndicators}
      style={styles.readout}
    >
      <View style={styles.figure}>
        <Text variant="label" color="textSecondary">
          Peak
        </Text>
        <SharedText
          text={peakText}
          variant="smallValue"
          color={hasClipped ? 'accent' : 'text'}
          align="center"
        />
      </View>
      <View style={styles.figure}>
        <Text variant="label" color="textSecondary">
          RMS
        </Text>
        <SharedText testID="master-rms" text={rmsText} variant="smallValue" align="center" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { height: BUTTONS_HEIGHT, justifyContent: 'space-around' },
  figure: { alignItems: 'center' },
});
