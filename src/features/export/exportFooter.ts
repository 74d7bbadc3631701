// The main action of the Export screen in each of its states.
import { formatByteCount } from '../../core/byteSizes';
import { formatCount } from '../../core/text';
import type { ActionFooterProps } from '../controls/ActionFooter';
import { getProgress } from './ExportProgress';
import type { ExportState } from './useExport';

function describeStart({ check, options }: ExportState): string {
  if (!check) return 'Checking';
  if (check.plan.problem !== undefined) return 'See the note above';
  if (check.isStorageLow) return `Needs ${formatByteCount(check.requiredBytes - check.freeBytes)} more`;
  return options.format === 'wav' ? 'Sounds as it plays' : 'Notes, tempo and names';
}

export function getExportFooter(state: ExportState): ActionFooterProps {
  const { check, job, options, activeDestination } = state;
  if (job && state.isRunning) {
    return {
      label: 'Cancel export',
      // On a low screen the large readout is scrolled out of view.
      note: `${Math.floor(100 * getProgress(job))}% · Keep Tactus open`,
      icon: 'close',
      isOutlined: true,
      onPress: state.cancelExport,
    };
  }
  if (job?.state === 'done') {
    return {
      label: 'Share',
      note: formatCount(job.files.length, `${options.format.toUpperCase()} file`),
      icon: 'export',
      isBusy: activeDestination === 'share' || activeDestination === 'shareZip',
      isDisabled: activeDestination === 'save',
      onPress: () => state.sendFiles('share'),
      secondary: {
        label: 'Save',
        icon: 'folder',
        isBusy: activeDestination === 'save',
        isDisabled: activeDestination !== undefined,
        onPress: () => state.sendFiles('save'),
      },
    };
  }
  if (job?.state === 'failed')
    return {
      label: 'Try again',
      note: 'It failed · nothing is lost',
      icon: 'export',
      onPress: state.startExport,
    };
  return {
    label: 'Export',
    note: describeStart(state),
    icon: 'export',
    isDisabled: !check || check.isStorageLow || check.plan.problem !== undefined,
    onPress: state.startExport,
  };
}
