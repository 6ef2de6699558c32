import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './overlay.css';

/** Covers the app, as a system screen would, until `finish` is called. */
export async function present<Result>(
  render: (finish: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const holder = document.body.appendChild(document.createElement('div'));
  const root = createRoot(holder);
  const result = await new Promise<Result>((finish) => root.render(render(finish)));
  // Closing gives the focus back to where it was; removing alone would not.
  holder.querySelector('dialog')?.close();
  root.unmount();
  holder.remove();
  return result;
}

interface OverlayProps {
  title: string;
  onCancel: () => void;
  children: ReactNode;
}

function open(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function Overlay({ title, onCancel, children }: OverlayProps): ReactNode {
  return (
    <dialog ref={open} className="overlay" aria-label={title} onCancel={onCancel}>
      <div className="overlay-bar">
        <button type="button" className="overlay-cancel" onClick={onCancel}>
          Cancel
        </button>
        <h1>{title}</h1>
      </div>
      {children}
    </dialog>
  );
}
