import type { ReactElement } from 'react';

import { Backdrop } from './Backdrop';
import { Portal } from './Portal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
  isOpen: boolean;
}

export function BottomSheet({ isOpen, ...panelProps }: BottomSheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Portal>
      <Backdrop justifyContent="flex-end" onClose={panelProps.onClose}>
        <SheetPanel {...panelProps} />
      </Backdrop>
    </Portal>
  );
}
