import { Directory, File, Paths } from 'expo-file-system';

/** Files by name only, since iOS moves the documents folder at every update. */
export function documentsFolder(folderName: string) {
  const folder = () => new Directory(Paths.document, folderName);
  const fileOf = (name: string) => new File(folder(), name);
  return {
    fileOf,
    create: () => folder().create({ idempotent: true }),
    names: async () =>
      folder().exists
        ? folder()
            .list()
            .map((file) => file.name)
        : [],
    async uriOf(name: string) {
      const file = fileOf(name);
      return file.exists ? file.uri : null;
    },
    remove: async (name: string) => fileOf(name).delete(),
  };
}
