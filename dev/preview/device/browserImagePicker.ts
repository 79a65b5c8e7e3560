import type {ImagePickResult} from '@/di';

/** Opens the browser's file chooser. Unlike the phone's picker, it does not downsize. */
export function pickImageFile(): Promise<ImagePickResult> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
    input.addEventListener('cancel', () => resolve({status: 'cancelled'}));
    input.addEventListener('change', () => {
      const file = input.files![0]!;
      const reader = new FileReader();
      reader.addEventListener('load', () => {
        const base64 = String(reader.result).split(',')[1] ?? '';
        resolve({status: 'picked', image: {base64, mimeType: file.type, byteCount: file.size}});
      });
      reader.readAsDataURL(file);
    });
    input.click();
  });
}
