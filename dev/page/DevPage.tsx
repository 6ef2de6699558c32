import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Calculator } from '../calculator/Calculator';
import type { Identity } from '../calculator/protocol';
import { switches } from '../switches';
import { AccountPanel } from './panels/AccountPanel';
import { CalculatorPanel } from './panels/CalculatorPanel';
import { CouponPanel } from './panels/CouponPanel';
import { MailboxPanel } from './panels/MailboxPanel';
import { PhonesPanel } from './panels/PhonesPanel';
import { SamplesPanel } from './panels/SamplesPanel';
import { TutorPanel } from './panels/TutorPanel';
import { PhoneFrame } from './PhoneFrame';
import { command, useLive } from './server';
import './page.css';

const provision = (): Promise<Identity> => command('calculators');

export function DevPage(): ReactNode {
  const { secondPhone } = useStore(switches);
  const [toolsOpen, setToolsOpen] = useState(false);
  const { value: version, unreachable } = useLive<number>('version');
  useReloadOnChange(version);

  return (
    <main className={toolsOpen ? 'page tools-open' : 'page'}>
      <div className="phones">
        <PhoneFrame name="a" title="Phone" />
        {secondPhone && <PhoneFrame name="b" title="Second phone" />}
      </div>
      <button
        type="button"
        className="tools-handle"
        aria-label="Tools"
        aria-expanded={toolsOpen}
        onClick={() => setToolsOpen(!toolsOpen)}
      >
        {toolsOpen ? <ChevronRight /> : <ChevronLeft />}
      </button>
      <div className="desk">
        <Calculator provision={provision} />
        <div className="tools">
          <header>
            <h1>Study Question Organizer</h1>
            <p>The phone app, running in this browser against the server on this computer.</p>
            {unreachable && (
              <p role="alert">The server is not answering. Start it again with npm run dev.</p>
            )}
          </header>
          <div className="panels">
            <div>
              <AccountPanel />
              <SamplesPanel />
              <CalculatorPanel />
            </div>
            <div>
              <PhonesPanel />
              <TutorPanel />
              <CouponPanel />
              <MailboxPanel />
            </div>
          </div>
        </div>
      </div>
    </main>
  );
}

function useReloadOnChange(version: number | undefined): void {
  const loaded = useRef(version);
  useEffect(() => {
    loaded.current ??= version;
    if (version !== loaded.current) location.reload();
  }, [version]);
}
