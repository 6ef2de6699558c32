import type { Typesetter } from '@sqo/domain/formulas';
import type { Host } from './data/host';

/** Everything that differs between a phone and a browser. An entry point hands it to `App`. */
export interface Platform extends Host {
  /** Offered on the sign-in screen until the user sets another. Empty if there is none. */
  defaultServerUrl: string;
  scanner: Scanner;
  photos: Photos;
  notifications: Notifications;
  sharing: Sharing;
  typesetter: Typesetter;
  /** A hook that gives the system's text size, 1 being the default. Text is scaled already. */
  useTextScale: () => number;
}

/** An upright picture in temporary storage. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Any other failure rejects; with a `Refusal` when the file itself is the cause. */
export type Picked = Photo | 'cancelled' | 'denied';

export interface Scanner {
  /** The camera with document-edge detection. */
  scan(): Promise<Picked>;
  /** The plain camera, for when `scan` rejects. */
  takePhoto(): Promise<Picked>;
  /** How to allow the camera again, in a sentence. */
  permissionHelp: string;
  /** Absent where an app cannot open the system's settings. */
  openSettings?: () => Promise<void>;
}

/** Each operation leaves the photo that it was given as it is. */
export interface Photos {
  pickFromLibrary(): Promise<Picked>;
  pickFile(): Promise<Picked>;
  /** Lets the user choose a part of the photo. */
  crop(photo: Photo): Promise<Photo | 'cancelled'>;
  /** A quarter turn clockwise. */
  rotate(photo: Photo): Promise<Photo>;
  /** A copy within the stored photo's limits, never enlarged. */
  shrink(photo: Photo): Promise<Photo>;
}

export interface NoticeTarget {
  kind: 'question' | 'room' | 'device';
  id: string;
}

export interface Notice {
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface Notifications {
  /** Replaces an earlier notice with the same target. Asks for permission on first use. */
  show(notice: Notice): Promise<void>;
  /** Returns a way to stop listening. */
  onPress(listener: (target: NoticeTarget) => void): () => void;
}

export interface SharedFile {
  name: string;
  type: string;
  url: string;
  headers: Record<string, string>;
}

/** The share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Downloads the file to temporary storage first, and rejects unless it is a 200 of that type. */
  shareDownload(file: SharedFile): Promise<void>;
}
