import { useCallback, type ReactNode } from 'react';

/** A picture from the server that fills the screen. */
export function Bitmap({ png, label }: { png: Blob; label: string }): ReactNode {
  const show = useCallback(
    (image: HTMLImageElement) => {
      const address = (image.src = URL.createObjectURL(png));
      return () => URL.revokeObjectURL(address);
    },
    [png],
  );
  return <img ref={show} alt={label} />;
}
