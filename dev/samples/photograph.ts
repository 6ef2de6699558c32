import { SAMPLES, type SampleName } from './questions';

const SCENE = { width: 800, height: 600 };
const SHEET = { width: 700, height: 500 };
const GRAIN = 10;

/** A sample as a phone would see it: tilted on a desk, unevenly lit and grainy. */
export function photograph(name: SampleName, width: number): OffscreenCanvas {
  const sample = SAMPLES[name];
  const scale = width / SCENE.width;
  const canvas = new OffscreenCanvas(width, SCENE.height * scale);
  const scene = canvas.getContext('2d', { willReadFrequently: true });
  if (!scene) throw new Error('The browser has no room for this picture');

  scene.scale(scale, scale);
  scene.fillStyle = sample.desk;
  scene.fillRect(0, 0, SCENE.width, SCENE.height);

  scene.save();
  scene.translate(SCENE.width / 2, SCENE.height / 2);
  scene.rotate((sample.tilt * Math.PI) / 180);
  scene.transform(1, 0, sample.tilt / 150, 1, -SHEET.width / 2, -SHEET.height / 2);
  scene.shadowColor = 'rgb(0 0 0 / 50%)';
  scene.shadowBlur = 14 * scale;
  scene.shadowOffsetY = 5 * scale;
  scene.fillStyle = '#f7f4ec';
  scene.fillRect(0, 0, SHEET.width, SHEET.height);
  scene.shadowColor = 'transparent';
  scene.fillStyle = scene.strokeStyle = '#24232a';
  sample.print(scene);
  scene.restore();

  const lampX = SCENE.width / 2 + sample.tilt * 90;
  const light = scene.createRadialGradient(lampX, 120, 80, lampX, 120, SCENE.width);
  light.addColorStop(0, 'rgb(40 28 16 / 0%)');
  light.addColorStop(1, 'rgb(40 28 16 / 36%)');
  scene.fillStyle = light;
  scene.fillRect(0, 0, SCENE.width, SCENE.height);

  const image = scene.getImageData(0, 0, canvas.width, canvas.height);
  const { data } = image;
  for (let index = 0; index < data.length; index++) {
    if (index % 4 < 3) data[index] = (data[index] ?? 0) + (Math.random() - 0.5) * GRAIN;
  }
  scene.putImageData(image, 0, 0);
  return canvas;
}
