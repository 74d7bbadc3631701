// The selected strip's pan, sends, effect chain and route.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findById } from '../../core/arrays';
import { getOwnerName } from '../../mixer/parameterGroups';
import { hasSends } from '../../mixer/parameterTargets';
import { setStripFlag } from '../../project/edits/mixer';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SelectTile } from '../controls/SelectTile';
import { Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { EffectChain } from '../effects/EffectChain';
import { isPatternOnlyChannel } from '../../project/lookups';
import type { MixerStrip } from '../../project/schema';
import { useOpenProject } from '../studio/useOpenProject';
import { formatSendLevel } from './levelText';
import { ParameterKnob } from './ParameterKnob';

const SEND_POSITIONS = [
  { value: 'pre', label: 'Pre' },
  { value: 'post', label: 'Post' },
] as const;

/** For the strips that show no sends. */
const NOTES_BY_TYPE: Readonly<Partial<Record<MixerStrip['type'], string>>> = {
  master: 'Everything ends here, and exports as it sounds.',
  bus: 'Tracks reach this return through their sends.',
  channel: 'Patterns use their own tracks’ sends and routes.',
};

export function StripInspector({
  onShowRoute,
}: Readonly<{ onShowRoute: (stripId: string) => void }>): ReactElement | null {
  const styles = useStyles();
  const { margin, isCompactHeight } = useLayout();
  const { session } = useRuntime();
  const stripId = useSelection((selection) => selection.stripId ?? '');
  const strip = useOpenProject((project) => findById(project.strips, stripId));
  const name = useOpenProject((project) => getOwnerName(project, stripId));
  const destinationName = useOpenProject((project) => getOwnerName(project, strip?.routeTo ?? ''));
  const playsOnlyPatterns = useOpenProject((project) => isPatternOnlyChannel(project, stripId));
  if (!strip) return null;

  const knob = { targetId: stripId, size: 'small', isInline: true, style: styles.knob } as const;
  return (
    <View
      key={stripId}
      style={[styles.inspector, { paddingHorizontal: margin }, !isCompactHeight && styles.roomyInspector]}
    >
      <View style={styles.row}>
        <ParameterKnob {...knob} param="pan" style={styles.panKnob} />
        {hasSends(strip) && !playsOnlyPatterns ? (
          <>
            <ParameterKnob {...knob} param="sendReverb" formatValue={formatSendLevel} />
            <ParameterKnob {...knob} param="sendDelay" formatValue={formatSendLevel} />
            <SegmentedControl
              label="Sends leave before or after the fader"
              choices={SEND_POSITIONS}
              value={strip.sendPre ? 'pre' : 'post'}
              onChange={(position) =>
                session.applyEdit((project) => setStripFlag(project, stripId, 'sendPre', position === 'pre'))
              }
              style={styles.sendPosition}
            />
          </>
        ) : (
          <Text variant="note" color="textSecondary" numberOfLines={2} style={styles.note}>
            {NOTES_BY_TYPE[strip.type]}
          </Text>
        )}
      </View>
      <View style={[styles.row, styles.chainRow]}>
        <EffectChain ownerId={stripId} style={styles.chain} />
        {strip.routeTo !== undefined && !playsOnlyPatterns && (
          <SelectTile
            label={`${name} goes to`}
            value={destinationName}
            onPress={() => onShowRoute(stripId)}
            style={styles.route}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inspector: { paddingTop: SPACING.xxs, paddingBottom: SPACING.sm, backgroundColor: colors.surface },
  roomyInspector: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  panKnob: { width: 80 },
  knob: { flex: 1 },
  sendPosition: { width: 88, flexGrow: 0 },
  note: { flex: 1, marginLeft: SPACING.md },
  chainRow: { gap: SPACING.md },
  chain: { flex: 1 },
  route: { width: '37%' },
}));
