// vite/client would also declare `*.jpg` as a string, which conflicts with the app's declaration.
declare module '*?url' {
  const url: string;
  export default url;
}
