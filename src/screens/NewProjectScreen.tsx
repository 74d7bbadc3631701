// The form that creates a project and opens it in Beat.
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import type { TimeSignature } from '../core/ticks';
import { ConfirmDialog } from '../features/controls/ConfirmDialog';
import { FormScreen } from '../features/controls/FormScreen';
import { PropertyBreak, PropertyRow } from '../features/controls/PropertyList';
import { TextField } from '../features/controls/TextField';
import { useLayout } from '../features/controls/useLayout';
import { ProjectThumbnail } from '../features/studio/ProjectThumbnail';
import { getEvenVoices } from '../features/studio/thumbnailPath';
import { TempoEditor } from '../features/tempo/TempoEditor';
import { TimeSignaturePicker } from '../features/tempo/TimeSignaturePicker';
import { useShowTab, type StackScreenProps } from '../navigation/routes';
import { DEFAULT_TEMPO_BPM } from '../project/defaults';
import { MAXIMUM_NAME_LENGTH } from '../project/limits';
import { createUniqueName, getNameError } from '../project/names';
import { useRuntime } from '../runtime/RuntimeContext';
import { SPACING } from '../theme/metrics';

export function NewProjectScreen({ navigation }: StackScreenProps<'NewProject'>): ReactElement {
  const { projects, messages } = useRuntime();
  const showTab = useShowTab();
  const groupGap = useLayout().isCompactHeight ? SPACING.md : SPACING.xxl;
  const [defaultName] = useState(() =>
    createUniqueName(
      'Untitled',
      projects.store.getState().summaries.map((summary) => summary.name),
    ),
  );
  const [name, setName] = useState(defaultName);
  const [tempo, setTempo] = useState(DEFAULT_TEMPO_BPM);
  const [timeSig, setTimeSig] = useState<TimeSignature>([4, 4]);
  const [isCreating, setIsCreating] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const voices = useMemo(() => getEvenVoices(timeSig), [timeSig]);
  const nameError = getNameError(name);

  usePreventRemove(name !== defaultName && !nameError && !isCreating, ({ data }) =>
    setBlockedAction(data.action),
  );

  async function createProject(): Promise<void> {
    setIsCreating(true);
    const projectId = await messages.reportRejection(
      projects.createProject({ name, tempo, timeSig }),
      'The project could not be created.',
    );
    if (projectId === undefined) setIsCreating(false);
    else showTab('Beat');
  }

  return (
    <FormScreen
      overline="Projects"
      title="New project"
      status="Saved on this phone"
      graphic={<ProjectThumbnail voices={voices} size={76} />}
      onClose={navigation.goBack}
      footer={{
        label: 'Create project',
        note: nameError ? 'Needs a name' : 'Opens in Beat',
        isDisabled: nameError !== undefined,
        isBusy: isCreating,
        onPress: createProject,
      }}
    >
      <PropertyBreak height={groupGap - SPACING.md} />
      <PropertyRow label="Name">
        <TextField
          label="Name"
          value={name}
          onChangeText={setName}
          error={nameError}
          maxLength={MAXIMUM_NAME_LENGTH}
          autoCapitalize="words"
          selectTextOnFocus
        />
        <PropertyBreak height={SPACING.lg} />
      </PropertyRow>
      <PropertyBreak height={groupGap} />
      <TempoEditor tempo={tempo} onCommit={setTempo} />
      <PropertyBreak height={groupGap} />
      <TimeSignaturePicker value={timeSig} onChange={setTimeSig} />
      {blockedAction && (
        <ConfirmDialog
          title={`Discard ${name.trim()}?`}
          message="This project has not been created yet."
          graphic={<ProjectThumbnail voices={voices} size={68} />}
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </FormScreen>
  );
}
