// The selected kit, for components below a ProjectGate.
import { findById } from '../../core/arrays';
import { requireEntity } from '../../project/lookups';
import type { Kit } from '../../project/schema';
import { useSelection } from '../../runtime/RuntimeContext';
import { useOpenProject } from '../studio/useOpenProject';

export function useSelectedKit(): Kit {
  const kitId = useSelection((selection) => selection.kitId);
  // After an edit that removes a kit, the selection follows the project by one store update.
  return useOpenProject(({ kits }) => requireEntity(findById(kits, kitId) ?? kits[0], 'kit'));
}
