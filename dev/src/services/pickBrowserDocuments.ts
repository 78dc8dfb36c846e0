import type { SourceDocument } from '@reader/phone/src/services/DocumentSource';

function createSourceDocument(file: File): SourceDocument {
  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function pickBrowserDocuments(): Promise<SourceDocument[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', multiple: true, hidden: true });

    function closePicker(): void {
      resolve(Array.from(input.files ?? [], createSourceDocument));
      input.remove();
    }

    input.addEventListener('change', closePicker);
    input.addEventListener('cancel', closePicker);
    document.body.append(input);
    input.click();
  });
}
