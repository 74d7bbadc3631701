// Keeps the mixer's selection on the sound that was edited last, so that Mix opens on it.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { findSourceStripId } from '../../project/lookups';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useOpenProject } from './useOpenProject';

/** `sourceId` is a pad or an instrument. A pad that no track uses has no strip, and changes nothing. */
export function useSelectStripOnFocus(sourceId: string | undefined): void {
  const { session } = useRuntime();
  const isFocused = useIsFocused();
  const stripId = useOpenProject((project) => findSourceStripId(project, sourceId ?? ''));
  useEffect(() => {
    if (isFocused && stripId !== undefined) session.select({ stripId });
  }, [isFocused, session, stripId]);
}
