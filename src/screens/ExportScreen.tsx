// The Export screen: a pattern or the arrangement as WAV, stems or MIDI.
import type { ReactElement } from 'react';
import { sumBy } from '../core/arrays';
import { formatByteCount } from '../core/byteSizes';
import { formatCount } from '../core/text';
import { FormScreen } from '../features/controls/FormScreen';
import { PropertyBreak } from '../features/controls/PropertyList';
import { getExportFooter } from '../features/export/exportFooter';
import { ExportNotice } from '../features/export/ExportNotice';
import { ExportOptionRows } from '../features/export/ExportOptionRows';
import { ExportProgress } from '../features/export/ExportProgress';
import { ExportSummary } from '../features/export/ExportSummary';
import { useExport, type ExportState } from '../features/export/useExport';
import { formatMinutes } from '../features/projects/projectText';
import { OpenProjectThumbnail } from '../features/studio/OpenProjectThumbnail';
import { ProjectGate } from '../features/studio/ProjectGate';
import { useOpenProject } from '../features/studio/useOpenProject';
import { useAppNavigation, type StackScreenProps } from '../navigation/routes';
import { SPACING } from '../theme/metrics';

function describeExport({ job, check }: ExportState): string {
  const plan = job?.plan ?? check?.plan;
  if (!plan) return 'Checking';
  const files = job?.state === 'done' ? job.files : plan.files;
  const size = formatByteCount(sumBy(files, (file) => file.sizeBytes));
  return `${formatMinutes(plan.durationSeconds)} · ${formatCount(files.length, 'file')} · ${size}`;
}

function ExportForm({ jobId }: Readonly<{ jobId: string | undefined }>): ReactElement {
  const navigation = useAppNavigation();
  const projectName = useOpenProject((project) => project.name);
  const state = useExport(jobId);
  const { job, check } = state;
  return (
    <FormScreen
      overline="Export"
      title={projectName}
      status={describeExport(state)}
      graphic={<OpenProjectThumbnail size={72} />}
      onClose={navigation.goBack}
      footer={getExportFooter(state)}
    >
      <ExportOptionRows options={state.options} onChange={state.changeOptions} isDisabled={state.isRunning} />
      <PropertyBreak height={SPACING.lg} />
      {!job && check && <ExportSummary check={check} />}
      {job?.state === 'failed' && (
        <ExportNotice label="Export" title="It did not finish" message={job.message} />
      )}
      {job && job.state !== 'failed' && (
        <ExportProgress
          key={job.id}
          job={job}
          onShareZip={() => state.sendFiles('shareZip')}
          isSending={state.activeDestination !== undefined}
        />
      )}
    </FormScreen>
  );
}

export function ExportScreen({ route }: StackScreenProps<'Export'>): ReactElement {
  return (
    <ProjectGate title="Export" purpose="export it">
      <ExportForm jobId={route.params?.jobId} />
    </ProjectGate>
  );
}
