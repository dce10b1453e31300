import { useState } from 'react';

/**
 * Controls a `ConfirmDialog`. `onConfirmed` runs after the dialog has closed, because iOS can
 * freeze if a screen is removed while it presents a modal.
 */
export function useConfirmDialog(onConfirmed: () => void) {
  const [state, setState] = useState<'closed' | 'open' | 'confirmed'>('closed');

  function runIfConfirmed() {
    if (state === 'confirmed') {
      setState('closed');
      onConfirmed();
    }
  }

  return {
    open: () => setState('open'),
    props: {
      isVisible: state === 'open',
      onConfirm: () => setState('confirmed'),
      onCancel: () => setState('closed'),
      onHidden: runIfConfirmed,
    },
  };
}
