import { Wifi, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { switches } from '../switches';
import { useRestarts } from './signIn';
import './phoneFrame.css';

export function PhoneFrame({ name, title }: { name: string; title: string }): ReactNode {
  const offline = useStore(switches, (state) => state.offline[name]);
  const restarts = useRestarts((state) => state[name]);
  return (
    <div className="phone">
      <div className="phone-status" aria-hidden>
        {title}
        {offline ? <WifiOff size={16} /> : <Wifi size={16} />}
      </div>
      <iframe key={restarts} title={title} src={`/dev/phone/?name=${name}`} />
    </div>
  );
}
