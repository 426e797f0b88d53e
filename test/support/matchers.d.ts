declare namespace jest {
  interface Matchers<R> {
    /** Registered by expo-router/testing-library, which ships no type for it. */
    toHavePathname(pathname: string): R;
  }
}
