import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportFile } from './types';

/** In the cache, because neither platform backs that up. */
const exportFolder = (): Directory => new Directory(Paths.cache, 'export');

export const exportFile: ExportFile = {
  async share(fileName, json) {
    await exportFile.remove();
    const file = new File(exportFolder(), fileName);
    file.create({ intermediates: true });
    file.write(json);
    // The file has to outlive this call: on Android the receiving app reads it after the sheet has closed.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async remove() {
    const folder = exportFolder();
    if (folder.exists) folder.delete();
  },
};
