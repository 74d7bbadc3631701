// An effect's parameters as they sound, a running drag included, in a shared value.
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { resolveValues, type ParameterValues } from '../../core/parameters';
import { getEffectParameters } from '../../mixer/parameterTargets';
import { findEffect } from '../../project/lookups';
import type { Effect } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ReadableValue } from '../controls/ReadableValue';

export function resolveEffectValues(effect: Pick<Effect, 'type' | 'params'>): ParameterValues {
  return resolveValues(getEffectParameters(effect), effect.params);
}

export function useAudibleValues(effect: Effect): ReadableValue<ParameterValues> {
  const { audibleProject } = useRuntime().session;
  const values = useSharedValue(resolveEffectValues(effect));
  const effectId = effect.id;
  useEffect(
    () =>
      audibleProject.subscribe(({ project }) => {
        const audibleEffect = project && findEffect(project, effectId);
        if (audibleEffect) values.set(resolveEffectValues(audibleEffect));
      }),
    [audibleProject, effectId, values],
  );
  return values;
}
