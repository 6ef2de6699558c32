import type { Photo } from '@sqo/app/platform';
import { useState, type ReactNode } from 'react';
import { ReactCrop, type PercentCrop } from 'react-image-crop';
import 'react-image-crop/dist/ReactCrop.css';
import { Overlay } from './Overlay';

interface CropperProps {
  photo: Photo;
  onFinish: (part: PercentCrop | 'cancelled') => void;
}

const SMALLEST_SIDE = 24;

export function Cropper({ photo, onFinish }: CropperProps): ReactNode {
  const [part, setPart] = useState<PercentCrop>({ unit: '%', x: 5, y: 5, width: 90, height: 90 });
  return (
    <Overlay title="Crop photo" onCancel={() => onFinish('cancelled')}>
      <div className="overlay-stage">
        <ReactCrop
          crop={part}
          onChange={(_pixels, percent) => setPart(percent)}
          minWidth={SMALLEST_SIDE}
          minHeight={SMALLEST_SIDE}
          keepSelection
          ruleOfThirds
        >
          <img
            src={photo.uri}
            alt="The photo to crop"
            style={{
              width: `min(100cqw, ${(100 * photo.width) / photo.height}cqh)`,
              aspectRatio: `${photo.width} / ${photo.height}`,
            }}
          />
        </ReactCrop>
      </div>
      <p>Drag the corners around the question, or use Tab and the arrow keys.</p>
      <button type="button" className="overlay-done" onClick={() => onFinish(part)}>
        Done
      </button>
    </Overlay>
  );
}
