// The tempo rows of a form: a readout that can be typed, a slider, fine buttons and tap tempo.
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { constrainValue } from '../../core/parameters';
import { FORM_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { NumberEntrySheet } from '../controls/NumberEntrySheet';
import { formatNumber } from '../controls/parameterText';
import { PropertyRow } from '../controls/PropertyList';
import { SharedText } from '../controls/SharedText';
import { Slider } from '../controls/Slider';
import { Text, TextScaleContext } from '../controls/Text';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { Touchable } from '../controls/Touchable';
import { appendTap, getTappedTempo, getTempoName, TEMPO, TYPED_TEMPO } from './tempo';

/** The advance of one character of the large readout. */
const DIGIT_WIDTH = 34;
const LONGEST_WHOLE_TEMPO = 3;

type TempoEditorProps = Readonly<{
  tempo: number;
  onPreview?: (tempo: number) => void;
  onCommit: (tempo: number) => void;
}>;

export function TempoEditor({ tempo, onPreview, onCommit }: TempoEditorProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const tapTimesMs = useRef<readonly number[]>([]);
  const shownTempo = useSharedValue(tempo);
  const digits = useDerivedValue(() => formatNumber(shownTempo.get(), 2));
  const name = useDerivedValue(() =>
    digits.get().length > LONGEST_WHOLE_TEMPO ? '' : getTempoName(shownTempo.get()),
  );
  const digitsStyle = useAnimatedStyle(() => ({ width: digits.get().length * DIGIT_WIDTH + SPACING.xs }));

  useEffect(() => shownTempo.set(tempo), [shownTempo, tempo]);

  function previewTempo(nextTempo: number): void {
    shownTempo.set(nextTempo);
    onPreview?.(nextTempo);
  }

  function registerTap(): void {
    tapTimesMs.current = appendTap(tapTimesMs.current, Date.now());
    const tappedTempo = getTappedTempo(tapTimesMs.current);
    if (tappedTempo !== undefined) onCommit(tappedTempo);
  }

  return (
    <PropertyRow label="Tempo">
      <TextScaleContext value={1}>
        <Touchable
          accessibilityLabel={`Type tempo, ${tempo} BPM`}
          pressedColor="surface"
          onPress={() => setIsTyping(true)}
          style={styles.readout}
        >
          <Animated.View style={digitsStyle}>
            <SharedText text={digits} variant="largeReadout" />
          </Animated.View>
          <Text variant="label" weight="medium" color="textSecondary" style={styles.unit}>
            BPM
          </Text>
          <View style={styles.name}>
            <SharedText text={name} variant="italic" color="textSecondary" align="right" />
          </View>
        </Touchable>
      </TextScaleContext>
      <Slider
        definition={TEMPO}
        value={tempo}
        valuePlacement="none"
        onPreview={previewTempo}
        onCommit={onCommit}
      />
      <View aria-hidden style={styles.range}>
        <Text variant="scale" color="textSecondary">
          {TEMPO.minimum}
        </Text>
        <Text variant="scale" color="textSecondary">
          {TEMPO.maximum}
        </Text>
      </View>
      <ToolRow style={styles.buttons}>
        <ToolButton
          label="Slower"
          icon="subtract"
          isIconOnly
          onPress={() => onCommit(constrainValue(TYPED_TEMPO, tempo - 1))}
          style={styles.stepButton}
        />
        <ToolButton label="Tap tempo" onPress={registerTap} />
        <ToolButton
          label="Faster"
          icon="add"
          isIconOnly
          onPress={() => onCommit(constrainValue(TYPED_TEMPO, tempo + 1))}
          style={styles.stepButton}
        />
      </ToolRow>
      {isTyping && (
        <NumberEntrySheet
          definition={TYPED_TEMPO}
          value={tempo}
          onSubmit={onCommit}
          onClose={() => setIsTyping(false)}
        />
      )}
    </PropertyRow>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, paddingTop: SPACING.xs },
  unit: { marginBottom: SPACING.sm },
  name: { flex: 1, marginBottom: SPACING.xs },
  range: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACING.xs },
  buttons: { minHeight: FORM_ROW_HEIGHT, marginVertical: SPACING.md },
  stepButton: { flexGrow: 0, flexBasis: FORM_ROW_HEIGHT },
});
