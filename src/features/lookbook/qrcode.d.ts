// The package ships no types. These are the functions that the app calls.
declare module 'qrcode' {
  export function toString(text: string, options: { type: 'svg'; margin: number }): Promise<string>;
  /** `data` has `size` rows of `size` modules, with 1 for a dark one. */
  export function create(text: string): { modules: { size: number; data: Uint8Array } };
}
