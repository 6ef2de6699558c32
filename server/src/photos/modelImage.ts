import sharp from 'sharp';

export interface ModelImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** What the model is sent of a stored photo. */
export async function modelImage(jpeg: Buffer): Promise<ModelImage> {
  const { data, info } = await sharp(jpeg)
    .resize(1024, 1024, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}
