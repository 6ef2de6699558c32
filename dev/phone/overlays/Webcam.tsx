import { CameraOff } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { SampleName } from '../../samples/questions';
import { SampleChoice } from '../../samples/SampleChoice';
import { Overlay } from './Overlay';

export type Shot =
  { frame: ImageBitmap } | { sample: SampleName } | 'cancelled' | 'denied' | 'missing';

const WANTED = { video: { facingMode: 'environment', width: 1920, height: 1440 } };

export function Webcam({ onFinish }: { onFinish: (shot: Shot) => void }): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [state, setState] = useState<'starting' | 'live' | 'missing'>('starting');

  useEffect(() => {
    const started = (async () => {
      try {
        const stream = await navigator.mediaDevices.getUserMedia(WANTED);
        if (video.current) video.current.srcObject = stream;
        return stream.getTracks();
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') onFinish('denied');
        else setState('missing');
        return [];
      }
    })();
    return () => void started.then((tracks) => tracks.forEach((track) => track.stop()));
  }, [onFinish]);

  async function shoot(): Promise<void> {
    if (video.current) onFinish({ frame: await createImageBitmap(video.current) });
  }

  const missing = state === 'missing';
  return (
    <Overlay title="Camera" onCancel={() => onFinish(missing ? 'missing' : 'cancelled')}>
      {missing ? (
        <div className="overlay-notice" role="alert">
          <CameraOff size={40} strokeWidth={1.5} />
          <h2>No webcam available</h2>
          <p>Use a sample photo, or go back and choose Photos.</p>
        </div>
      ) : (
        <>
          <div className="overlay-stage">
            <video ref={video} autoPlay muted playsInline onPlaying={() => setState('live')} />
          </div>
          <button
            type="button"
            className="overlay-shutter"
            aria-label="Take photo"
            disabled={state !== 'live'}
            onClick={() => void shoot()}
          />
          <p>
            {state === 'live' ? 'Or use a sample photo' : 'Allow the camera, or use a sample photo'}
          </p>
        </>
      )}
      <SampleChoice columns={missing ? 2 : 4} onChoose={(sample) => onFinish({ sample })} />
    </Overlay>
  );
}
