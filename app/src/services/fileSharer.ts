import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharer {
  shareTextFile(file: { fileName: string; content: string; mimeType: string }): Promise<void>;
  /** Deletes the shared files, which are kept because the receiving app may read them late. */
  eraseSharedFiles(): void;
}

const DIRECTORY_NAME = 'SharedFiles';

export const deviceFileSharer: FileSharer = {
  async shareTextFile({ fileName, content, mimeType }) {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  eraseSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
