/** The part of expo-file-system/legacy that `fileStorage` calls, with its documented rejections. */
export function createFakeFileSystem() {
  const files = new Map();
  const directories = new Set();

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`File ${uri} does not exist`);
    return files.get(uri);
  }

  function requireDirectory(uri) {
    if (!directories.has(uri)) throw new Error(`Directory ${uri} does not exist`);
  }

  return {
    __esModule: true,
    files,
    directories,
    documentDirectory: 'file:///documents/',
    getInfoAsync: async (uri) => ({ exists: files.has(uri) || directories.has(uri) }),
    makeDirectoryAsync: async (uri) => void directories.add(uri),
    readAsStringAsync: async (uri) => readFile(uri),
    async readDirectoryAsync(uri) {
      requireDirectory(uri);
      const fileUris = [...files.keys()].filter((fileUri) => fileUri.startsWith(uri));
      return fileUris.map((fileUri) => fileUri.slice(uri.length));
    },
    async writeAsStringAsync(uri, content) {
      requireDirectory(uri.slice(0, uri.lastIndexOf('/') + 1));
      files.set(uri, content);
    },
    async moveAsync({ from, to }) {
      files.set(to, readFile(from));
      files.delete(from);
    },
    async deleteAsync(uri, { idempotent = false } = {}) {
      if (!idempotent) readFile(uri);
      files.delete(uri);
    },
  };
}
