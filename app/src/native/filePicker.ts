import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { badPhoto, INCOMING_PHOTO } from '@sqo/domain/photos';
import type { Picked } from '../platform';
import type { Intake } from './intake';

export async function pickFile(intake: Intake): Promise<Picked> {
  try {
    // A worksheet is often a PDF: its refusal says what to do, where a greyed-out file would not.
    const [{ uri, size }] = await pick({ type: [types.images, types.pdf] });
    if (size === 0) throw badPhoto('empty');
    if (size !== null && size > INCOMING_PHOTO.bytes) throw badPhoto('bytes');
    const [copy] = await keepLocalCopy({
      // On iOS, React Native adds ".png" to a name with no extension. Decoders go by the bytes.
      files: [{ uri, fileName: 'picked.jpg' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    return await intake(copy.localUri);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
    throw error;
  }
}
