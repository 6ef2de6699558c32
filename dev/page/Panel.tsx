import type { LucideIcon } from 'lucide-react';
import { useId, useState, type ReactNode } from 'react';
import './panel.css';

interface Outcome {
  failed: boolean;
  text: string;
}

interface PanelProps {
  title: string;
  icon: LucideIcon;
  outcome?: Outcome;
  children: ReactNode;
}

export function Panel({ title, icon: Icon, outcome, children }: PanelProps): ReactNode {
  return (
    <section className="panel" aria-label={title}>
      <h2>
        <Icon size={18} />
        {title}
      </h2>
      {children}
      {outcome && <p role={outcome.failed ? 'alert' : 'status'}>{outcome.text}</p>}
    </section>
  );
}

/** How a panel's last action ended, and a way to report the next. */
export function useOutcome(): [
  Outcome | undefined,
  (work: Promise<unknown>, success?: string) => void,
] {
  const [outcome, setOutcome] = useState<Outcome>();
  function report(work: Promise<unknown>, success?: string): void {
    setOutcome(undefined);
    work.then(
      () => success && setOutcome({ failed: false, text: success }),
      (error: Error) => setOutcome({ failed: true, text: error.message }),
    );
  }
  return [outcome, report];
}

interface SwitchProps {
  label: string;
  detail: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Switch({ label, detail, on, onChange }: SwitchProps): ReactNode {
  const detailId = useId();
  return (
    <label className="row">
      <span>
        {label}
        <small id={detailId}>{detail}</small>
      </span>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        aria-describedby={detailId}
        checked={on}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
