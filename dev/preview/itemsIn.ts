/** The files and folders in one of the browser's private folders. */
export async function itemsIn(folder: FileSystemDirectoryHandle): Promise<FileSystemHandle[]> {
  const items: FileSystemHandle[] = [];
  for await (const item of folder.values()) items.push(item);
  return items;
}
