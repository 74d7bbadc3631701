// Every parameter of a synth, one section at a time.
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { findById } from '../../core/arrays';
import { ENGINE_DEFINITIONS, isParameterActive } from '../../instruments/engines/engineDefinitions';
import { getSynthPart, type HybridSide } from '../../instruments/synthParts';
import type { Instrument, Sound } from '../../project/schema';
import { createThemedStyles } from '../../theme/useColors';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyBreak, PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { ParameterRow } from '../mixer/ParameterRow';
import { useAudition } from '../studio/useAudition';
import { SoundThumbnail } from './SoundCanvas';
import { drawSection } from './soundDrawings';

const GRAPHIC_SIZE = 66;

type SectionGraphicProps = Readonly<{ sound: Sound; side?: HybridSide; sectionId?: string }>;

/** The square beside a sheet's title. It draws the sound's source unless `sectionId` names another section. */
export function SectionGraphic({ sound, side, sectionId = 'source' }: SectionGraphicProps): ReactElement {
  const styles = useStyles();
  const part = getSynthPart(sound, side);
  const section = findById(ENGINE_DEFINITIONS[part.engine].sections, sectionId);
  return (
    <View style={styles.graphic}>
      {section && (
        <SoundThumbnail width={54} height={42} draw={(frame) => drawSection(frame, part, section)} />
      )}
    </View>
  );
}

type SectionSheetProps = Readonly<{
  instrument: Instrument;
  side?: HybridSide;
  initialSectionId?: string;
  onClose: () => void;
}>;

export function SectionSheet({
  instrument,
  side,
  initialSectionId = 'source',
  onClose,
}: SectionSheetProps): ReactElement {
  const { playSound } = useAudition();
  const [sectionId, setSectionId] = useState(initialSectionId);
  const { engine, prefix, values } = getSynthPart(instrument, side);
  const { label, sections, parameters } = ENGINE_DEFINITIONS[engine];
  const section = findById(sections, sectionId);
  const shownParameters = parameters.filter(
    ({ id }) => section?.parameterIds.includes(id) && isParameterActive(engine, values, id),
  );
  return (
    <BottomSheet
      overline={instrument.name}
      title={section?.label ?? label}
      status={side ? `Side ${side} · ${label}` : label}
      graphic={<SectionGraphic sound={instrument} side={side} sectionId={sectionId} />}
      footer={{
        label: 'Done',
        note: 'Changes play at once',
        icon: 'check',
        secondary: { label: 'Listen', icon: 'play', onPress: () => playSound(instrument.id) },
      }}
      onClose={onClose}
    >
      {shownParameters.map((parameter) => (
        <ParameterRow
          key={parameter.id}
          targetId={instrument.id}
          param={prefix + parameter.id}
          label={parameter.label}
        />
      ))}
      <PropertyBreak />
      <PropertyRow label="Section">
        <SegmentedControl
          label="Section"
          choices={sections.map((choice) => ({ value: choice.id, label: choice.label }))}
          value={sectionId}
          onChange={setSectionId}
        />
      </PropertyRow>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  graphic: {
    width: GRAPHIC_SIZE,
    height: GRAPHIC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
