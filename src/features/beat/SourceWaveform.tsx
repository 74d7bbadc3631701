// A small drawing of the sound that a track plays: a pad's waveform, or a keyboard for an instrument.
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { findById } from '../../core/arrays';
import { findPad } from '../../project/lookups';
import type { ColorName } from '../../theme/colors';
import { Icon } from '../controls/Icon';
import { Waveform } from '../controls/Waveform';
import { useOpenProject } from '../studio/useOpenProject';
import { useSamplePeaks } from '../studio/useSamplePeaks';

const BIN_COUNT = 96;

type SourceWaveformProps = Readonly<{ sourceId: string; color?: ColorName; style: StyleProp<ViewStyle> }>;

export function SourceWaveform({
  sourceId,
  color = 'textSecondary',
  style,
}: SourceWaveformProps): ReactElement {
  const pad = useOpenProject((project) => findPad(project, sourceId));
  const sample = useOpenProject((project) => findById(project.samples, pad?.sampleId));
  const peaks = useSamplePeaks(sample, BIN_COUNT, pad);
  return pad ? (
    <Waveform peaks={peaks} color={color} isReversed={pad.reversed} style={style} />
  ) : (
    <Icon name="keys" color={color} />
  );
}
