import { Camera, Keyboard, List, MessagesSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { Display } from '../Display';
import { go } from '../memory';
import { Menu } from '../Menu';

const PLACES = [
  { name: 'camera', label: 'Capture a question', icon: Camera },
  { name: 'typing', label: 'Type a question', icon: Keyboard },
  { name: 'questions', label: 'Questions', icon: List },
  { name: 'rooms', label: 'Rooms', icon: MessagesSquare },
] as const;

export function HomeView({ name }: { name: string }): ReactNode {
  return (
    <Display title={name} caption="Press a line, or use Up, Down and Enter.">
      <Menu
        items={PLACES.map(({ name, ...item }) => ({
          ...item,
          onPress: () => go({ view: { name } }),
        }))}
      />
    </Display>
  );
}
