// One line about the selected pattern, or about the one that is waiting to start.
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { findById } from '../../core/arrays';
import { isPatternEmpty } from '../../project/lookups';
import { INSTRUMENT_TEXT_SCALE, Text } from '../controls/Text';
import { useLayout } from '../controls/useLayout';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';
import { useSelectedPattern } from '../studio/useSelectedPattern';

export function PatternStatus(): ReactElement {
  const { isCompactWidth } = useLayout();
  const queuedPatternId = usePlayback((state) => state.queuedPatternId);
  const playingPatternId = usePlayback((state) => state.playingPatternId);
  const isSongMode = usePlayback((state) => state.mode === 'song');
  const queuedText = useOpenProject(({ patterns }) => {
    const queued = findById(patterns, queuedPatternId);
    const quantize = findById(patterns, playingPatternId)?.launchQuantize;
    return queued && `Pattern ${queued.slot} starts next ${quantize === 'beat' ? 'beat' : 'bar'}`;
  });
  const patternText = useSelectedPattern((pattern) =>
    isPatternEmpty(pattern)
      ? 'Tap a step to begin'
      : `${pattern.lengthSteps} steps · ${pattern.tracks.length} ${pattern.tracks.length === 1 ? 'track' : 'tracks'}`,
  );

  useEffect(() => {
    if (queuedText) AccessibilityInfo.announceForAccessibility(queuedText);
  }, [queuedText]);

  return (
    <Text
      variant="label"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={isCompactWidth ? 1 : INSTRUMENT_TEXT_SCALE}
    >
      {queuedText ?? (isSongMode ? 'Play starts the song' : patternText)}
    </Text>
  );
}
