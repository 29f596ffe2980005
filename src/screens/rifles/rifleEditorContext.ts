import { createContext, useContext, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { findLoad } from '../../domain/loads/library';
import type { Load } from '../../domain/loads/load';
import type { RifleValues } from '../../domain/rifles/rifle';
import {
  createCopyName,
  createRifleDraft,
  getLoadChangeFields,
  type RifleDraft,
} from '../../domain/rifles/rifleDraft';
import { createRifleFormSchema } from '../../domain/rifles/rifleFormSchema';
import { isDraftBlank } from '../../domain/validation/drafts';
import type { RootParams } from '../../routes';
import { useServices, useSnapshot, useUnits } from '../../state/hooks';
import { useDraftForm, type DraftForm } from '../../ui/form/useDraftForm';

export interface LoadChangeNotice {
  wasVelocityCleared: boolean;
}

interface RifleEditor {
  form: DraftForm<RifleDraft, RifleValues>;
  rifleId: string;
  mode: 'new' | 'copy' | 'edit';
  /** Set once a load has replaced another, or cleared a typed velocity. */
  loadChangeNotice: LoadChangeNotice | null;
  setFields: (fields: Partial<RifleDraft>) => void;
  selectLoad: (load: Load) => void;
}

export const RifleEditorContext = createContext<RifleEditor | null>(null);

export function useRifleEditor(): RifleEditor {
  const editor = useContext(RifleEditorContext);
  if (!editor) throw new Error('useRifleEditor was called outside RifleEditorContext');
  return editor;
}

/** The load that the draft refers to. */
export function useDraftLoad(): Load | null {
  const loadRef = useWatch({ control: useRifleEditor().form.control, name: 'loadRef' });
  return useSnapshot(({ data }) => (loadRef && findLoad(loadRef, data.customLoads)) ?? null);
}

export function useCreateRifleEditor({ rifleId, isCopy }: RootParams['RifleEditor']): RifleEditor {
  const { system } = useServices();
  const units = useUnits();
  const { rifles, customLoads } = useSnapshot((snapshot) => snapshot.data);
  const atmosphere = useSnapshot((snapshot) => snapshot.conditions);
  const [loadChangeNotice, setLoadChangeNotice] = useState<LoadChangeNotice | null>(null);

  const [initial] = useState(() => {
    const rifle = rifles.find(({ id }) => id === rifleId);
    if (!rifle) return { mode: 'new', rifleId: system.createId(), values: null } as const;
    if (!isCopy) return { mode: 'edit', rifleId: rifle.id, values: rifle } as const;
    const name = createCopyName(
      rifle.name,
      rifles.map((other) => other.name),
    );
    return { mode: 'copy', rifleId: system.createId(), values: { ...rifle, name } } as const;
  });
  const schema = useMemo(
    () => createRifleFormSchema({ units, customLoads, atmosphere }),
    [units, customLoads, atmosphere],
  );
  const form = useDraftForm(schema, createRifleDraft(initial.values, units));

  function setFields(fields: Partial<RifleDraft>): void {
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name as keyof RifleDraft, value, { shouldDirty: true });
    }
  }

  function selectLoad(load: Load): void {
    const draft = form.getValues();
    const previousLoad = (draft.loadRef && findLoad(draft.loadRef, customLoads)) ?? null;
    if (previousLoad?.id === load.id) return;
    const isNewRifle = initial.mode === 'new';
    const wasVelocityCleared =
      !isDraftBlank(draft.measuredMvFps) || (loadChangeNotice?.wasVelocityCleared ?? false);
    if (wasVelocityCleared || !isNewRifle) setLoadChangeNotice({ wasVelocityCleared });
    setFields(getLoadChangeFields(draft, { load, previousLoad, isNewRifle, units }));
  }

  return {
    form,
    rifleId: initial.rifleId,
    mode: initial.mode,
    loadChangeNotice,
    setFields,
    selectLoad,
  };
}
