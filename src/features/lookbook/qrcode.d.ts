// The package ships no types. This is the one function that the app calls.
declare module 'qrcode' {
  export function toString(text: string, options: { type: 'svg'; margin: number }): Promise<string>;
}
