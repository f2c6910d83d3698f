import { UNKNOWN_TYPE, type Files, type PickedFile, type Printer } from '../../src/services/files';

export function chooseFiles({ accept = '', multiple = false } = {}): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = multiple;
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function inMemory(file: () => File): Omit<PickedFile, 'name' | 'type'> {
  return {
    size: () => file().size,
    async read(offset, length) {
      const piece = file().slice(offset, offset + length);
      return new Uint8Array(await piece.arrayBuffer());
    },
    async discard() {},
  };
}

/** A download stands for the share sheet. Files stay in memory, so there is nothing to sweep. */
export const files: Files = {
  offersSaveToFolder: false,
  freeBytes: () => Infinity,
  async pick() {
    const [file] = await chooseFiles();
    if (!file) return null;
    return { ...inMemory(() => file), name: file.name, type: file.type || UNKNOWN_TYPE };
  },
  async create(name, type) {
    let file = new File([], name, { type });
    return {
      ...inMemory(() => file),
      async append(bytes) {
        file = new File([file, bytes.slice()], name, { type });
      },
      share: async () => download(file),
      async saveToFolder() {
        download(file);
        return true;
      },
    };
  },
  sweep: async () => {},
};

export const printer: Printer = {
  async print(html) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.sandbox.add('allow-modals', 'allow-same-origin');
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },
};
