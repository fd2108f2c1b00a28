import html2canvas from 'html2canvas-pro';
import type { ReactElement } from 'react';
import type { DayPickerProps } from '../../../src/services/dayPicker';
import {
  SIGNATURE_SIZE,
  type SignatureCapture,
} from '../../../src/services/signatureCapture';
import type { TextFile } from '../../standIns/files';

export const canvasCapture: SignatureCapture = {
  async toPngBase64(pad) {
    if (!(pad instanceof HTMLElement)) {
      throw new Error('The signature pad is not on the page.');
    }
    const { width, height } = pad.getBoundingClientRect();
    const canvas = await html2canvas(pad, {
      // Rounded up, as html2canvas would, the image gets an edge beyond the paper.
      width: Math.floor(width),
      height: Math.floor(height),
      scale: SIGNATURE_SIZE.width / width,
      // As on a phone, the pad has to bring its own background.
      backgroundColor: null,
      logging: false,
    });
    return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
  },
};

export function DateField({
  label,
  value,
  onChange,
}: DayPickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

/** In place of the share sheet. */
export function saveAsDownload({ fileName, text }: TextFile): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.click();
  URL.revokeObjectURL(link.href);
}
