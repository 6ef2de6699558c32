import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  /** Bytes are stored as they are, and text is compressed. */
  content: Buffer | AsyncIterable<string>;
}

/** Asks for each entry only once the reader has taken the last, so memory stays flat. */
export function zipOf(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;

  async function fill(): Promise<void> {
    for await (const { name, content } of entries) {
      const source = Readable.from(content, { objectMode: false });
      const options = { compress: !Buffer.isBuffer(content) };
      // The library keeps each callback until the zip ends, so it must not keep the content.
      const unsent = [source];
      zip.addReadStreamLazy(name, options, (provide) => provide(null, unsent.pop() as Readable));
      await finished(source);
      if (output.destroyed) return;
    }
    zip.end();
  }

  fill().catch((error: Error) => output.destroy(error));
  return output;
}
