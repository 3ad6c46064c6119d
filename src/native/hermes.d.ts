// Hermes implements these globals, and React Native's type declarations omit them.
declare function atob(base64: string): string;
declare function btoa(binaryString: string): string;
