// What a screen that listens shows while the microphone permission is denied.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ICONS } from '../../theme/icons';
import { FORM_ROW_HEIGHT, RULE_WIDTH, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { ActionFooter } from '../controls/ActionFooter';
import { PropertyList, PropertyRow } from '../controls/PropertyList';
import { HEADING_TEXT_SCALE, Text } from '../controls/Text';
import { buildTickRingPath } from '../controls/tickRing';
import { useLayout } from '../controls/useLayout';

const FIGURE_SIZE = 210;
const COMPACT_FIGURE_SIZE = 110;
const TEXT_MARGIN = FORM_ROW_HEIGHT - SPACING.md;
const TICK_COUNT = 60;
const STEPS = ['Open your phone’s settings', 'Allow the microphone', 'Come back and record'];

/** In a box from -105 to 105. Every fifth tick is longer. */
const TICK_PATH = buildTickRingPath(TICK_COUNT, 92, (index) => (index % 5 === 0 ? 12 : 5));

function Figure(): ReactElement {
  const colors = useColors();
  const { isCompactHeight, hasLargeText } = useLayout();
  const size = isCompactHeight || hasLargeText ? COMPACT_FIGURE_SIZE : FIGURE_SIZE;
  return (
    <View style={styles.figure}>
      <View style={[styles.silentLine, { backgroundColor: colors.border }]} />
      <Svg width={size} height={size} viewBox="-105 -105 210 210" aria-hidden>
        <Path d={TICK_PATH} stroke={colors.textDisabled} />
        <Circle r={76} fill={colors.surface} />
        <G transform="scale(3.2) translate(-12 -12)">
          <Path
            d={`${ICONS.microphone.stroke}M3 3L21 21`}
            fill="none"
            stroke={colors.text}
            strokeWidth={0.5}
          />
        </G>
      </Svg>
      <View style={[styles.silentLine, { backgroundColor: colors.border }]} />
    </View>
  );
}

export function MicrophoneDenied({ onDismiss }: Readonly<{ onDismiss: () => void }>): ReactElement {
  const { audioInput } = useRuntime().ports;
  const { isLandscape } = useLayout();
  const explanation = (
    <View style={styles.explanation}>
      <Figure />
      <Text
        accessibilityRole="header"
        variant="title"
        maxFontSizeMultiplier={HEADING_TEXT_SCALE}
        style={styles.centered}
      >
        The microphone is off
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        Tactus needs it to record takes, pads and ideas. Recordings stay on this phone.
      </Text>
    </View>
  );
  return (
    <View style={[styles.fill, isLandscape && styles.sideBySide]}>
      {isLandscape && <ScrollView style={styles.fill}>{explanation}</ScrollView>}
      <View style={styles.fill}>
        <PropertyList>
          {!isLandscape && explanation}
          {STEPS.map((step, index) => (
            <PropertyRow key={step} label={String(index + 1)}>
              <Text variant="item">{step}</Text>
            </PropertyRow>
          ))}
        </PropertyList>
        <ActionFooter
          label="Open settings"
          note="Your project is saved"
          onPress={audioInput.openSystemSettings}
          secondary={{ label: 'Not now', icon: 'close', onPress: onDismiss }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  explanation: {
    flexGrow: 20,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
    paddingHorizontal: TEXT_MARGIN,
  },
  figure: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -TEXT_MARGIN,
  },
  silentLine: { flex: 1, height: RULE_WIDTH },
  centered: { textAlign: 'center' },
});
