declare module '*.otf' {
  const address: string;
  export default address;
}
