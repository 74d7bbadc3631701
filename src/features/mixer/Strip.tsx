// One strip of the mixer: bracket, name, fader, and mute and solo or the master's readout.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { findById } from '../../core/arrays';
import type { BracketPart, StripColumn } from '../../mixer/stripLayout';
import { setStripFlag, type StripFlag } from '../../project/edits/mixer';
import { getStripName } from '../../project/lookups';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { CELL_GAP, RULE_WIDTH, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { ToolButton } from '../controls/ToolButton';
import { useOpenProject } from '../studio/useOpenProject';
import { useParameter } from '../studio/useParameter';
import { Fader } from './Fader';
import { MasterReadout } from './MasterReadout';
import { BOTTOM_GAP, BRACKET_HEIGHT, STRIP_WIDTH } from './mixerMetrics';
import { StripName } from './StripName';

const BRACKET_PITCH = 3;
const SHOWN_BRACKET_COUNT = 3;

type StripProps = Readonly<{
  column: StripColumn;
  faderHeight: number;
  onNamePress: () => void;
  onShowRoute: (stripId: string) => void;
}>;

function Brackets({ parts }: Readonly<{ parts: readonly BracketPart[] }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.brackets}>
      {parts.slice(0, SHOWN_BRACKET_COUNT).map(({ isStart, isEnd }, depth) => (
        <View
          key={depth}
          style={[
            styles.bracket,
            { top: depth * BRACKET_PITCH },
            isStart && styles.bracketStart,
            isEnd && styles.bracketEnd,
          ]}
        />
      ))}
    </View>
  );
}

export const Strip = memo(function Strip({
  column,
  faderHeight,
  onNamePress,
  onShowRoute,
}: StripProps): ReactElement | null {
  const { stripId, hasSources, brackets } = column;
  const styles = useStyles();
  const { session } = useRuntime();
  const strip = useOpenProject((project) => findById(project.strips, stripId));
  const name = useOpenProject((project) => (strip ? getStripName(project, strip) : ''));
  const isSelected = useSelection((selection) => selection.stripId === stripId);
  const volume = useParameter({ targetId: stripId, param: 'volumeDb' });
  if (!strip) return null;

  const renderFlagButton = (flag: StripFlag, label: string): ReactElement => (
    <ToolButton
      label={`${label} ${name}`}
      caption={label.charAt(0)}
      isLatched={strip[flag]}
      onPress={() => session.applyEdit((project) => setStripFlag(project, stripId, flag, !strip[flag]))}
      style={[styles.button, isSelected && !strip[flag] && styles.selectedButton]}
    />
  );
  return (
    <View style={styles.strip}>
      <Brackets parts={brackets} />
      <View style={[styles.body, isSelected && strip.type !== 'master' && styles.selectedBody]}>
        <StripName
          strip={strip}
          name={name}
          isSelected={isSelected}
          hasSources={hasSources}
          onPress={onNamePress}
          onShowRoute={onShowRoute}
        />
        <Fader
          {...volume}
          label={`${name} volume`}
          height={faderHeight}
          isDimmed={strip.mute && !strip.solo}
        />
        {strip.type === 'master' ? (
          <MasterReadout />
        ) : (
          <View style={styles.buttons}>
            {renderFlagButton('mute', 'Mute')}
            {renderFlagButton('solo', 'Solo')}
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: { width: STRIP_WIDTH },
  brackets: { height: BRACKET_HEIGHT },
  bracket: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: CELL_GAP,
    borderTopWidth: RULE_WIDTH,
    borderColor: colors.textSecondary,
  },
  bracketStart: { left: 1, borderLeftWidth: RULE_WIDTH },
  bracketEnd: { right: 1, borderRightWidth: RULE_WIDTH },
  body: { paddingBottom: BOTTOM_GAP },
  selectedBody: { backgroundColor: colors.surface },
  buttons: { gap: CELL_GAP, marginHorizontal: 1 },
  button: { flexGrow: 0, height: TOUCH_TARGET },
  selectedButton: { backgroundColor: colors.surfaceRaised },
}));
