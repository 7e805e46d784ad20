import { dequal } from 'dequal';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AppError } from '../services/errors';
import type { CommandFlow } from './useCommand';

export interface PanelSave<Value> {
  status: 'idle' | 'pending' | 'failed' | 'saved';
  error: AppError | null;
  hasChanges: boolean;
  save: (value: Value) => void;
}

interface Options<Value> {
  flow: CommandFlow<Value>;
  /** What the panel has acknowledged. */
  stored: Value;
  /** What the screen shows. Null while a form is invalid. */
  edited: Value | null;
  /** Called when the edit is on the panel, so the screen can drop its copy. */
  onSaved?: () => void;
}

/**
 * An edit counts as saved when the stored value equals the sent one, whatever
 * became of its command. That covers an acknowledgement after the timeout.
 */
export function usePanelSave<Value>({
  flow,
  stored,
  edited,
  onSaved,
}: Options<Value>): PanelSave<Value> {
  const [sentValue, setSentValue] = useState<Value | null>(null);
  const hasChanges = !dequal(edited, stored);
  const isSaved = !hasChanges && !flow.isPending && dequal(sentValue, stored);

  const handleSaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (isSaved) {
      handleSaved();
    }
  }, [isSaved]);

  // An error is obsolete once the panel holds the value that it was about.
  const error = hasChanges && !dequal(sentValue, stored) ? flow.error : null;

  function getStatus(): PanelSave<Value>['status'] {
    if (flow.isPending) {
      return 'pending';
    }
    if (error) {
      return 'failed';
    }
    return isSaved ? 'saved' : 'idle';
  }

  return {
    status: getStatus(),
    error,
    hasChanges,
    save(value) {
      setSentValue(value);
      void flow.send(value);
    },
  };
}
