/** Screens in portrait. phone/phone.css gives each its safe areas. */
export const DEVICES = {
  phone: { label: 'Phone', width: 390, height: 844 },
  smallPhone: { label: 'Small phone', width: 320, height: 568 },
  tablet: { label: 'Tablet', width: 820, height: 1180 },
};
export type Device = keyof typeof DEVICES;

export interface ScreenSize {
  width: number;
  height: number;
}

export function screenOf(device: Device, landscape = false): ScreenSize {
  const { width, height } = DEVICES[device];
  return landscape ? { width: height, height: width } : { width, height };
}
