import type { Network } from '@sqo/app/data/host';
import type { Sharing } from '@sqo/app/platform';
import { download } from './download';
import { showBanner } from './overlays/Banners';

/** In place of a share sheet, text goes to the clipboard and a file to the downloads folder. */
export function browserSharing(network: Network): Sharing {
  return {
    async shareText(text) {
      await navigator.clipboard.writeText(text);
      showBanner({ topic: 'clipboard', title: 'Copied to the clipboard', body: text });
    },
    async shareDownload(file) {
      const href = URL.createObjectURL(await download(network, file));
      Object.assign(document.createElement('a'), { href, download: file.name }).click();
      URL.revokeObjectURL(href);
    },
  };
}
