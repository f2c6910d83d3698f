import { Directory, Paths } from 'expo-file-system';

/** Where Expo's pickers, camera and manipulator put their copies, in the cache. */
export const LIBRARY_FOLDERS = [
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Camera',
] as const;

export function removeLibraryFolder(name: (typeof LIBRARY_FOLDERS)[number]): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}
