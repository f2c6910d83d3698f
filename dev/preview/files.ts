import type { Files, Printer } from '../../src/services/files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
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

/** A download stands for the share sheet. Files stay in memory, so there is nothing to sweep. */
export const files: Files = {
  offersSaveToFolder: false,
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  async write(name, text) {
    const file = new File([text], name, { type: 'application/octet-stream' });
    return {
      read: async () => new Uint8Array(await file.arrayBuffer()),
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
