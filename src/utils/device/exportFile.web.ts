import type { ExportFile } from './types';

let downloadUrl = '';

export const exportFile: ExportFile = {
  async share(fileName, json) {
    await exportFile.remove();
    downloadUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
  },
  remove: async () => URL.revokeObjectURL(downloadUrl),
};
