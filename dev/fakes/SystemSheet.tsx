import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface SystemSheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal sheet that stands in for a picker of the operating system. */
export function SystemSheet({ title, onDismiss, children }: SystemSheetProps) {
  return createPortal(
    <dialog
      className="system-sheet"
      aria-label={title}
      ref={dialog => dialog?.showModal()}
      onCancel={onDismiss}
    >
      <header>
        <h2>{title}</h2>
        <button onClick={onDismiss}>Cancel</button>
      </header>
      {children}
    </dialog>,
    document.body,
  );
}
