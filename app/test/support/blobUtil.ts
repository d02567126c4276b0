/** react-native-blob-util over a set of paths. Each download waits for the test to settle it. */
export const files = new Set();
export const downloads = [];

const within = (path) => [...files].filter((file) => `${file}/`.startsWith(`${path}/`));

function startDownload(options, url) {
  const download = { options, url };
  const task = new Promise((resolve, reject) => {
    download.finish = (status) => resolve({ info: () => ({ status }) });
    download.cancel = jest.fn(() => reject(new Error('canceled')));
  });
  task.cancel = download.cancel;
  task.progress = (listener) => {
    download.receiveBytes = listener;
    return task;
  };
  files.add(options.path);
  downloads.push(download);
  return task;
}

export default {
  config: (options) => ({ fetch: (_method, url) => startDownload(options, url) }),
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async (path) => within(path).length > 0,
    mkdir: async () => undefined,
    unlink: async (path) => within(path).forEach((file) => files.delete(file)),
    async mv(from, to) {
      files.delete(from);
      files.add(to);
    },
  },
};
