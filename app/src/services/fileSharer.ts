import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharer {
  shareTextFile(file: { fileName: string; content: string; mimeType: string }): Promise<void>;
}

export const deviceFileSharer: FileSharer = {
  async shareTextFile({ fileName, content, mimeType }) {
    const file = new File(Paths.cache, fileName);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
