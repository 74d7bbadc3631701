// The open project's tempo, time signature, key and scale.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KEY_NAMES, SCALE_CHOICES, SCALES } from '../../core/scales';
import { setKey, setScale, setTempo, setTimeSignature } from '../../project/edits/settings';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CELL_GAP, SPACING } from '../../theme/metrics';
import { BottomSheet } from '../controls/BottomSheet';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { PropertyBreak, PropertyLink, PropertyRow } from '../controls/PropertyList';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { TempoEditor } from '../tempo/TempoEditor';
import { formatTimeSignature, TimeSignaturePicker } from '../tempo/TimeSignaturePicker';
import { OpenProjectThumbnail } from './OpenProjectThumbnail';
import { useEditHandlers } from './useEditHandlers';
import { useOpenProject } from './useOpenProject';

const KEY_ROWS = [KEY_NAMES.slice(0, 4), KEY_NAMES.slice(4, 8), KEY_NAMES.slice(8)];

export function ProjectSettingsSheet({ onClose }: Readonly<{ onClose: () => void }>): ReactElement {
  const { session } = useRuntime();
  const getEditHandlers = useEditHandlers();
  const { name, tempo, timeSig, key, scale } = useOpenProject((project) => project);
  const [isChoosingScale, setIsChoosingScale] = useState(false);
  return (
    <BottomSheet
      overline="Project settings"
      title={name}
      status={`${formatTimeSignature(timeSig)} · ${key} ${SCALES[scale].label}`}
      graphic={<OpenProjectThumbnail size={68} />}
      footer={{ label: 'Done', note: 'Changes play at once', icon: 'check' }}
      onClose={onClose}
    >
      <PropertyBreak />
      <TempoEditor tempo={tempo} {...getEditHandlers(setTempo)} />
      <PropertyBreak />
      <TimeSignaturePicker
        value={timeSig}
        onChange={(value) => session.applyEdit((project) => setTimeSignature(project, value))}
      />
      <PropertyRow label="Key">
        <View style={styles.keys}>
          {KEY_ROWS.map((keyNames) => (
            <ToolRow key={keyNames[0]}>
              {keyNames.map((keyName) => (
                <ToolButton
                  key={keyName}
                  label={`Key of ${keyName.replace('#', ' sharp')}`}
                  caption={keyName}
                  isLatched={keyName === key}
                  onPress={() => session.applyEdit((project) => setKey(project, keyName))}
                />
              ))}
            </ToolRow>
          ))}
        </View>
      </PropertyRow>
      <PropertyLink label="Scale" value={SCALES[scale].label} onPress={() => setIsChoosingScale(true)} />
      {isChoosingScale && (
        <ChoiceSheet
          overline={name}
          title="Scale"
          choices={SCALE_CHOICES}
          value={scale}
          onChange={(scaleId) => session.applyEdit((project) => setScale(project, scaleId))}
          onClose={() => setIsChoosingScale(false)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ keys: { gap: CELL_GAP, paddingVertical: SPACING.xxs } });
